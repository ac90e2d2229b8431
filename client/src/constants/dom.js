/** Elements in which a key press types text, and so never transmits. */
export const TEXT_FIELD_SELECTOR = 'input, textarea, select, [contenteditable="true"]';
