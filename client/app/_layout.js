import { Stack } from 'expo-router';
import { useSelector } from 'react-redux';

import { GestureRoot } from '~/components/gestures/gesture-root';
import { PageStack } from '~/components/navigation/page-stack';
import { ToastHost } from '~/components/toast-host';
import { DirectionProvider } from '~/contexts/direction-context';
import { ThemeProvider } from '~/contexts/theme-context';
import { useSession } from '~/hooks/use-session';

export { CrashScreen as ErrorBoundary } from '~/components/crash-screen';

export default function RootLayout() {
  const { status } = useSession();
  const theme = useSelector((state) => state.settings.theme);

  // Routing waits for the stored session, so that a deep link is not redirected to the sign-in screen.
  if (status === 'loading') return null;

  return (
    <GestureRoot style={{ flex: 1 }}>
      <ThemeProvider preference={theme}>
        <DirectionProvider>
          <PageStack>
            <Stack.Screen name="(session)" />
            <Stack.Protected guard={status === 'signedOut'}>
              <Stack.Screen name="(public)/sign-in" />
              <Stack.Screen name="(public)/sign-in-callback" />
            </Stack.Protected>
          </PageStack>
          <ToastHost />
        </DirectionProvider>
      </ThemeProvider>
    </GestureRoot>
  );
}
