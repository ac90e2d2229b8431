/** Phones have no window events: the radio itself ends a hold when the app goes to the background. */
export function useWindowTalkEvents() {}
