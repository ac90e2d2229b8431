import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { createContext, useContext, useLayoutEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';

import { THEME_COLORS } from '~/constants/theme';

export const SchemeContext = createContext('light');

/** Applies `preference` ('system', 'light' or 'dark') to the CSS variables and the status bar. */
export function ThemeProvider({ preference, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  // In the browser, NativeWind sets the `dark` class only for an explicit 'dark'.
  const appliedScheme = Platform.OS === 'web' ? scheme : preference;

  useLayoutEffect(() => {
    colorScheme.set(appliedScheme);
  }, [appliedScheme]);

  return (
    <SchemeContext.Provider value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeContext.Provider>
  );
}

/** Returns the active scheme and its colour values, for props that take no class name. */
export function useTheme() {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: THEME_COLORS[scheme] };
}
