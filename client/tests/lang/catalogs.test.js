import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '~/constants/languages';
import { loadCatalog } from '~/lang/load-catalog';

import permissionTexts from '../../permission-texts.json';

const CLIENT_DIRECTORY = path.join(__dirname, '../..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const TRANSLATED_LANGUAGES = Object.keys(LANGUAGES).filter((language) => language !== 'en');

function readSources(directory, extension) {
  const root = path.join(CLIENT_DIRECTORY, directory);
  return readdirSync(root, { recursive: true })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => readFileSync(path.join(root, fileName), 'utf8'))
    .join('\n');
}

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[`${prefix}${name}`, value]] : flattenEntries(value, `${prefix}${name}.`),
  );
}

async function loadTexts(language) {
  return new Map(flattenEntries(await loadCatalog(language)));
}

async function loadBaseKeys() {
  return new Set([...(await loadTexts('en')).keys()].map((key) => key.replace(PLURAL_SUFFIX, '')));
}

/** A plural form may spell its number out ("a broadcast"), so its `{{count}}` is optional. */
function listPlaceholders(key, text) {
  const placeholders = text.match(/\{\{.*?\}\}|<.*?>/g) ?? [];
  const isOptional = (placeholder) => placeholder === '{{count}}' && /_(zero|one|two)$/.test(key);
  return placeholders.filter((placeholder) => !isOptional(placeholder)).sort();
}

const appSource = readSources('src', '.js') + readSources('app', '.js');

test('every key that the app translates exists', async () => {
  const keys = await loadBaseKeys();
  const usedKeys = [...appSource.matchAll(/(?:\bt\(\s*'|i18nKey=")([\w.]+)['"]/g)].map(([, key]) => key);

  expect(usedKeys.length).toBeGreaterThan(keys.size / 2);
  expect(usedKeys.filter((key) => !keys.has(key))).toEqual([]);
});

test('every key is used', async () => {
  const source = appSource + readSources('../server/walkie', '.py');
  const isQuoted = (text) => source.includes(`'${text}'`) || source.includes(`"${text}"`);
  // `errors.<code>` is chosen at run time by an error's code.
  const isUsed = (key) =>
    isQuoted(key) || (key.startsWith('errors.') && isQuoted(key.slice('errors.'.length)));

  expect([...(await loadBaseKeys())].filter((key) => !isUsed(key))).toEqual([]);
});

test.each(Object.keys(LANGUAGES))(
  '%s has each English key, in each of its plural forms',
  async (language) => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...(await loadTexts('en')).keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`))
        : [key],
    );

    expect([...(await loadTexts(language)).keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  },
);

test.each(TRANSLATED_LANGUAGES)('%s has the placeholders and tags of the English text', async (language) => {
  const englishTexts = await loadTexts('en');

  const mismatches = [...(await loadTexts(language))].filter(([key, text]) => {
    const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
    return String(listPlaceholders(key, text)) !== String(listPlaceholders(key, englishText));
  });

  expect(mismatches).toEqual([]);
});

test.each(TRANSLATED_LANGUAGES)("%s has each of the phone's permission texts", (language) => {
  expect(Object.keys(permissionTexts[language])).toEqual(Object.keys(permissionTexts.en));
});
