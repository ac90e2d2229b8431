/**
 * The tabs in display order. `name` is the route file in app/(session)/(organisation)/(tabs)/.
 * Optional: `isVisible(organisation)`; `isFullBleed` for content that shows around the floating bars;
 * `hasTalkPane` for a tab whose wide layout replaces the talk bar.
 */
export const TABS = [
  { name: 'index', href: '/', icon: 'radio', getLabel: (t) => t('navigation.channels'), hasTalkPane: true },
  { name: 'settings', href: '/settings', icon: 'settings', getLabel: (t) => t('navigation.settings') },
];
