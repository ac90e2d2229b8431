import { isSupervisor } from '~/utils/permissions';

/**
 * The tabs in display order. `name` is the route file in app/(session)/(organisation)/(tabs)/.
 * Optional: `isVisible(organisation)`; `isFullBleed` for content that shows around the floating bars;
 * `hasTalkPane` for a tab whose wide layout replaces the talk bar.
 */
export const TABS = [
  { name: 'index', href: '/', icon: 'radio', getLabel: (t) => t('navigation.channels'), hasTalkPane: true },
  { name: 'map', href: '/map', icon: 'map', getLabel: (t) => t('map.title'), isFullBleed: true },
  { name: 'direct', href: '/direct', icon: 'user', getLabel: (t) => t('direct.title') },
  {
    name: 'admin',
    href: '/admin',
    icon: 'shield',
    getLabel: (t) => t('admin.title'),
    isVisible: isSupervisor,
  },
  { name: 'settings', href: '/settings', icon: 'settings', getLabel: (t) => t('navigation.settings') },
];
