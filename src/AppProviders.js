import { QueryClientProvider } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components';
import { DeviceAdaptersContext } from './context/DeviceAdaptersContext';
import { FileUrlContext } from './context/FileUrlContext';
import { FormatContext } from './context/FormatContext';
import { StoresContext } from './context/StoresContext';
import { DiscardDialogProvider } from './navigation/DiscardDialogProvider';
import { ThemeProvider } from './theme';
import { createFormat } from './utils/format';

/** Everything that a screen expects above it, except a navigator. */
export const AppProviders = observer(function AppProviders({ stores, deviceAdapters, children }) {
  const { session, settings } = stores;
  const { language } = settings;
  const { currency, getServerTime } = session;
  const { utc_offset: utcOffset, currency_decimal_count: decimals } = session.store ?? {};
  const format = useMemo(
    () =>
      createFormat({ language, currency, decimals, utcOffset, getCurrentInstant: getServerTime }),
    [language, currency, decimals, utcOffset, getServerTime],
  );

  return (
    <DeviceAdaptersContext value={deviceAdapters}>
      <StoresContext value={stores}>
        <QueryClientProvider client={stores.queryClient}>
          <FormatContext value={format}>
            <FileUrlContext value={session.getFileUrl}>
              <SafeAreaProvider>
                <ThemeProvider appearance={settings.appearance}>
                  <DiscardDialogProvider>{children}</DiscardDialogProvider>
                  <ToastHost />
                </ThemeProvider>
              </SafeAreaProvider>
            </FileUrlContext>
          </FormatContext>
        </QueryClientProvider>
      </StoresContext>
    </DeviceAdaptersContext>
  );
});
