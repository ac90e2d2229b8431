/** The fill, icon and text tone of each state that `usePttState` returns. */
const APPEARANCES = {
  idle: { fill: 'primary', icon: 'mic', tone: 'accent' },
  requesting: { fill: 'primary', icon: 'mic', tone: 'accent' },
  transmitting: { fill: 'transmitting', icon: 'mic', tone: 'warning' },
  endingSoon: { fill: 'transmitting', icon: 'clock', tone: 'warning' },
  receiving: { fill: 'receiving', icon: 'volume-2', tone: 'receiving' },
  audioBlocked: { fill: 'primary', icon: 'volume-x', tone: 'accent' },
  busy: { fill: 'slate', icon: 'slash', tone: 'warning', isRefusal: true },
  preempted: { fill: 'slate', icon: 'alert-octagon', tone: 'warning', isRefusal: true },
  timeLimit: { fill: 'slate', icon: 'clock', tone: 'warning', isRefusal: true },
  cutOff: { fill: 'slate', icon: 'wifi-off', tone: 'warning', isRefusal: true },
  refused: { fill: 'slate', icon: 'lock', tone: 'warning', isRefusal: true },
  microphoneFailed: { fill: 'slate', icon: 'mic-off', tone: 'warning', isRefusal: true },
  connecting: { fill: 'slate', icon: 'wifi', tone: 'muted' },
  offline: { fill: 'slate', icon: 'wifi-off', tone: 'muted' },
  microphoneDenied: { fill: 'slate', icon: 'mic-off', tone: 'muted' },
  phoneCall: { fill: 'slate', icon: 'phone-call', tone: 'muted' },
  offDuty: { fill: 'slate', icon: 'moon', tone: 'muted' },
  noChannel: { fill: 'slate', icon: 'radio', tone: 'muted' },
};

/** Returns how to draw `state`. `contentTone` is the colour of text on the fill. */
export function getPttAppearance(state) {
  const appearance = APPEARANCES[state];
  const isTransmitting = appearance.fill === 'transmitting';
  return {
    isRefusal: false,
    ...appearance,
    isTransmitting,
    contentTone: isTransmitting ? 'onWarning' : 'onFill',
  };
}
