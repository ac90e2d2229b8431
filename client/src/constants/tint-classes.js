/** The translucent background that belongs behind text and icons of each tone. */
export const TINT_CLASSES = {
  accent: 'bg-tint',
  receiving: 'bg-receiving-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  muted: 'bg-page',
  default: 'bg-page',
};
