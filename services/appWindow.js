// The native splash screen, root background and colour scheme.
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

export const appWindow = {
  keepSplashScreen: () => SplashScreen.preventAutoHideAsync(),
  hideSplashScreen: () => SplashScreen.hide(),

  /** Makes native views, such as the keyboard and the date picker, follow the theme setting. */
  applyTheme(themeSetting, backgroundColor) {
    Appearance.setColorScheme(themeSetting === 'system' ? 'unspecified' : themeSetting);
    SystemUI.setBackgroundColorAsync(backgroundColor);
  },
};
