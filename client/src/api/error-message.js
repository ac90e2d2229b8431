/** Returns the user-facing text for `error.code`. */
export function getErrorMessage(error, t) {
  return t([`errors.${error.code}`, 'errors.unknown']);
}
