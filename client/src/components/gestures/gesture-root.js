// Only the phone files of this directory and of the roster sheet import react-native-gesture-handler. In a
// browser it would add 90 KB of start-up JavaScript, because it also keeps Reanimated from being tree-shaken.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
