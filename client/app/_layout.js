import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';

import { PageStack } from '~/components/navigation/page-stack';
import { ToastHost } from '~/components/toast-host';
import { ThemeProvider } from '~/contexts/theme-context';
import { useSession } from '~/hooks/use-session';

export default function RootLayout() {
  const { status } = useSession();
  const theme = useSelector((state) => state.settings.theme);

  // The splash screen stays until a navigator mounts, which hides the restoration of settings and session.
  if (status === 'loading') return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeProvider preference={theme}>
        <PageStack />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
