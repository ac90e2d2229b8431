import * as ar from './ar';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';

const CATALOGS = { ar, en, es, fr };

/** Resolves to the strings of `language`. A phone's bundle holds every language. */
export async function loadCatalog(language) {
  return CATALOGS[language];
}
