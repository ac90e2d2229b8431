import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Like `Redirect`, but returns to `href` when it is already in the history, so that no screen is open twice. */
export function DismissTo({ href }) {
  useFocusEffect(useCallback(() => router.dismissTo(href), [href]));
  return null;
}
