import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';

import { ServicesContext } from '../features/services/useServices';
import type { AppInstance } from './createApp';

type AppProvidersProps = { app: AppInstance; children: ReactNode };

export const AppProviders = ({
  app,
  children,
}: AppProvidersProps): ReactElement => (
  <Provider store={app.store}>
    <ServicesContext value={app.services}>
      <I18nextProvider i18n={app.i18n}>{children}</I18nextProvider>
    </ServicesContext>
  </Provider>
);
