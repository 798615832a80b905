import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createFakeClock } from '../../dev/fakes/clock';
import { createI18n } from '../../src/i18n';
import type { AppServices } from '../../src/services/AppServices';
import { ServicesContext } from '../../src/services/ServicesContext';
import { ThemeProvider } from '../../src/theme';

/** Renders a component that needs the theme, English texts, the locale and the clock, and no other service. */
export function renderComponent(element: ReactElement) {
  const services = { clock: createFakeClock(), locale: { languageCodes: ['en'], uses24HourClock: true } };
  return render(
    <ServicesContext value={services as unknown as AppServices}>
      <I18nextProvider i18n={createI18n(['en'])}>
        <ThemeProvider>{element}</ThemeProvider>
      </I18nextProvider>
    </ServicesContext>,
  );
}
