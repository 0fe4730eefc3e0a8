import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { createI18n, resolveInterfaceLanguage } from '../i18n/createI18n.js';
import { PaletteProvider } from '../theme/PaletteContext.js';
import { useServices } from './ServicesContext.js';
import { useSettings } from './SettingsContext.js';

/** Applies the theme and interface language settings to `children`. */
export const AppearanceProvider = ({ children }) => {
  const { locale, systemAppearance } = useServices();
  const { theme, uiLanguage } = useSettings().settings;
  const systemScheme = useColorScheme();
  const language = resolveInterfaceLanguage(
    uiLanguage,
    locale.getPreferredLanguages(),
  );
  const i18n = useMemo(() => createI18n(language), [language]);
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  // Also themes what the system draws: the keyboard, file picker and navigation bar.
  useEffect(() => {
    systemAppearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [systemAppearance, theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <PaletteProvider colorScheme={isDark ? 'dark' : 'light'}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {children}
      </PaletteProvider>
    </I18nextProvider>
  );
};
