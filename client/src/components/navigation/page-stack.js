import { Stack } from 'expo-router';

import { useTheme } from '~/contexts/theme-context';

/** A stack on the page colour. Screens draw their own headers. */
export function PageStack({ children }) {
  const { colors } = useTheme();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
      {children}
    </Stack>
  );
}
