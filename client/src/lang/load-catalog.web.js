const LOADERS = { ar: () => import('./ar'), es: () => import('./es'), fr: () => import('./fr') };

/** Downloads the strings of `language`, which are a separate chunk. English is in the main bundle. */
export function loadCatalog(language) {
  return LOADERS[language]();
}
