import type { Scene } from '../scene';

const ERROR_MESSAGE = 'Simulated render error';

export const scenes: Scene[] = [
  {
    name: 'recovery',
    isMain: true,
    expectedConsoleError: new RegExp(ERROR_MESSAGE),
    async run(app) {
      await app.page.evaluate(message => {
        const { connectivity } = window.preview.services;
        // Components read this while they render.
        connectivity.isOnline = () => {
          throw new Error(message);
        };
        connectivity.setOnline(false);
      }, ERROR_MESSAGE);
      await app.waitForText(app.t('recovery.title'));
      await app.capture('recovery');
    },
  },
];
