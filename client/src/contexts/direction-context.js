import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useRuntime } from '~/contexts/runtime-context';

const DirectionContext = createContext('ltr');

/** Provides the direction in which the platform lays the app out. */
export function DirectionProvider({ children }) {
  // Renders again after each change of language.
  useTranslation();
  const direction = useRuntime().adapters.locale.getLayoutDirection();
  // react-native-web resolves start and end by `dir`. On iOS a reloaded app can keep its old root view.
  const directionProps = Platform.OS === 'web' ? { dir: direction } : { style: { direction } };

  return (
    <DirectionContext value={direction}>
      <View className="flex-1" {...directionProps}>
        {children}
      </View>
    </DirectionContext>
  );
}

/** Returns 'ltr' or 'rtl'. On a phone it differs from the language's direction until the app restarts. */
export function useLayoutDirection() {
  return useContext(DirectionContext);
}
