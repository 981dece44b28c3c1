// The light or dark colours, chosen by the setting or by the device.
import { createContext, use, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors } from '@/constants/colors';

import { useServices } from './ServicesContext';

const ThemeContext = createContext(lightColors);

export function ThemeProvider({ themeSetting, children }) {
  const { appWindow } = useServices();
  const deviceScheme = useColorScheme();
  const scheme = themeSetting === 'system' ? deviceScheme : themeSetting;
  const colors = scheme === 'dark' ? darkColors : lightColors;

  useEffect(() => {
    appWindow.applyTheme(themeSetting, colors.background);
  }, [appWindow, themeSetting, colors]);

  return <ThemeContext value={colors}>{children}</ThemeContext>;
}

export function useColors() {
  return use(ThemeContext);
}

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}
