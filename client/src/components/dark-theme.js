import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { View } from 'react-native';

import { createCssVariables, THEME_COLORS } from '~/constants/theme';
import { SchemeContext } from '~/contexts/theme-context';

const DARK_VARIABLES = vars(createCssVariables(THEME_COLORS.dark));

/** Fills its parent, and draws `children` in the dark theme whatever the user's setting. */
export function DarkTheme({ children }) {
  return (
    <SchemeContext value="dark">
      <StatusBar style="light" />
      <View className="flex-1" style={DARK_VARIABLES}>
        {children}
      </View>
    </SchemeContext>
  );
}
