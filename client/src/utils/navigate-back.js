import { router } from 'expo-router';

/** Goes back, or to `fallbackHref` when the screen was opened by a link or a reload. */
export function navigateBack(fallbackHref) {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
