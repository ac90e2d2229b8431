import { createEmitter } from '~/utils/emitter';

/** Delivers notification presses by topic, and holds a press until its topic has a listener. */
export function createPressDispatcher() {
  const presses = createEmitter();
  const listenerCounts = new Map();
  const pendingPresses = new Map();
  const addToCount = (topic, change) => listenerCounts.set(topic, (listenerCounts.get(topic) ?? 0) + change);

  return {
    dispatchPress(press) {
      if (listenerCounts.get(press.topic)) presses.emit(press);
      else pendingPresses.set(press.topic, press);
    },
    onPress(topic, listener) {
      const unsubscribe = presses.subscribe((press) => press.topic === topic && listener(press));
      addToCount(topic, 1);
      const pendingPress = pendingPresses.get(topic);
      pendingPresses.delete(topic);
      if (pendingPress) listener(pendingPress);
      return () => {
        unsubscribe();
        addToCount(topic, -1);
      };
    },
  };
}
