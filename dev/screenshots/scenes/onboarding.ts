import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'safety-notice',
    isMain: true,
    showsSafetyNotice: true,
    async run(app) {
      await app.waitForText(app.t('safety.title'));
      await app.capture('safety-notice');
      await app.tap(app.t('safety.readInstructions'));
      await app.capture('usage-instructions');
    },
  },
];
