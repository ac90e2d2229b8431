/** Elements in which a key press types text, and so never transmits. */
export const TEXT_FIELD_SELECTOR = 'input, textarea, select, [contenteditable="true"]';

/** The `button` of a pointer event for a touch, a pen or the main mouse button. */
export const PRIMARY_BUTTON = 0;
