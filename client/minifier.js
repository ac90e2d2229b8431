const minifyWithTerser = require('metro-minify-terser');

const LETTERS = 'etnrioasclufdhpmgvybwxkjqzETNRIOASCLUFDHPMGVYBWXKJQZ';

/** Returns the short name with the given `index`: every single letter, then every pair, and so on. */
function getIdentifier(index) {
  const prefixIndex = Math.floor(index / LETTERS.length) - 1;
  return (prefixIndex < 0 ? '' : getIdentifier(prefixIndex)) + LETTERS[index % LETTERS.length];
}

/**
 * Metro's minifier, with the same short names in every module. Terser orders its alphabet anew for each
 * module, which hides their common code from gzip. Metro's `minifierConfig` cannot carry a function.
 */
module.exports = function minifyModule({ config, ...options }) {
  const mangle = { ...config.mangle, nth_identifier: { get: getIdentifier } };
  return minifyWithTerser({ ...options, config: { ...config, mangle } });
};
