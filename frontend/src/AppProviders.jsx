import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext } from './common/ServicesContext';
import { iconFontFiles } from './components/Icon';
import { createServices } from './createServices';
import { fontFiles } from './theme';

/** Renders children once the fonts and the stored state are loaded. The splash screen shows until then. */
export function AppProviders({ adapters, timing, children }) {
  const [services] = useState(() => createServices(adapters, timing));
  const [isHydrated, setIsHydrated] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFontFiles });

  useEffect(() => {
    services.hydrate().then(() => setIsHydrated(true));
  }, [services]);

  useEffect(() => (isHydrated ? services.start() : undefined), [services, isHydrated]);

  if (!isHydrated || !(areFontsLoaded || fontError)) return null;

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
