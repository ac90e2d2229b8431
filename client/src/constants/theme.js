// CommonJS, because tailwind.config.js loads this module in Node without Babel.

const INK = '#12141b';

const FILL_COLORS = {
  primary: '#087a96',
  transmittingFill: '#f59b00',
  receivingFill: '#04855f',
  warningFill: '#ffb733',
  dangerFill: '#be1c30',
  online: '#059669',
  slate: '#475569',
  marker: '#064e3b',
  trail: '#0a97b9',
  sosHalo: 'rgba(190, 28, 48, 0.32)',
  speakerHalo: 'rgba(16, 185, 129, 0.4)',
  onFill: '#ffffff',
  onWarning: INK,
  backdrop: 'rgba(8, 10, 15, 0.64)',
};

/** Semantic colours by scheme. Each key is also a Tailwind colour: `dangerFill` is `bg-danger-fill`. */
const THEME_COLORS = {
  light: {
    ...FILL_COLORS,
    page: '#dee4e6',
    card: '#f6f8f9',
    bar: '#f8fafb',
    default: '#2d2d37',
    muted: '#475569',
    line: '#c3ccd2',
    control: '#76859a',
    accent: '#066a82',
    tint: 'rgba(10, 151, 185, 0.15)',
    receiving: '#036b4d',
    receivingTint: 'rgba(5, 150, 105, 0.12)',
    warning: '#8a4b00',
    warningTint: 'rgba(245, 155, 0, 0.18)',
    danger: '#be1c30',
    dangerTint: 'rgba(190, 28, 48, 0.08)',
  },
  dark: {
    ...FILL_COLORS,
    page: INK,
    card: '#1e212b',
    bar: '#232734',
    default: '#dee4e6',
    muted: '#94a3b8',
    line: '#343a4a',
    control: '#64748b',
    accent: '#2bb4d6',
    tint: 'rgba(10, 151, 185, 0.2)',
    receiving: '#34d399',
    receivingTint: 'rgba(52, 211, 153, 0.16)',
    warning: '#f59b00',
    warningTint: 'rgba(245, 155, 0, 0.16)',
    danger: '#ff6b7a',
    dangerTint: 'rgba(255, 107, 122, 0.14)',
  },
};

const GRADIENTS = {
  primary: [FILL_COLORS.primary, '#0e7490'],
  transmitting: [FILL_COLORS.warningFill, FILL_COLORS.transmittingFill],
  receiving: [FILL_COLORS.receivingFill, '#065f46'],
  danger: [FILL_COLORS.dangerFill, '#a81829'],
  sos: ['#5a0f1b', INK],
  slate: ['#5b6b82', FILL_COLORS.slate],
};

const HALO_COLORS = {
  primary: '#0a97b9',
  transmitting: FILL_COLORS.transmittingFill,
  receiving: '#10b981',
  slate: '#64748b',
};

const AVATAR_COLORS = [
  '#ffd08a',
  '#b5e5c4',
  '#e0c3fc',
  '#8ecae6',
  '#ffb4a2',
  '#cdd7f6',
  '#f9c6dc',
  '#d9e8a3',
];

const FLOATING_SHADOW = { boxShadow: '0 4px 16px rgba(8, 10, 15, 0.16)' };

const PAGE_PADDING = 12;
const WIDE_LAYOUT_MIN_WIDTH = 768;
const DESKTOP_MIN_WIDTH = 1200;

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Returns one scheme's `colors` as the CSS variables that the Tailwind colours read. */
function createCssVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [`--color-${toKebabCase(name)}`, value]),
  );
}

module.exports = {
  createCssVariables,
  toKebabCase,
  AVATAR_COLORS,
  DESKTOP_MIN_WIDTH,
  FLOATING_SHADOW,
  GRADIENTS,
  HALO_COLORS,
  PAGE_PADDING,
  THEME_COLORS,
  WIDE_LAYOUT_MIN_WIDTH,
};
