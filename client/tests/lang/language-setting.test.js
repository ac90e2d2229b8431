import { updateSettings } from '~/redux/settings-slice';

import { dropConnection } from '../fakes/http';
import { createFakeLocale } from '../fakes/locale';
import { createTestRuntime } from '../helpers/create-test-runtime';
import { buildUser } from '../helpers/fixtures';
import { flushFakeTimers } from '../helpers/flush';

async function startRuntime({ languageCodes, ...options } = {}) {
  const adapters = { locale: createFakeLocale({ languageCodes }) };
  const result = await createTestRuntime({ adapters, ...options });
  await flushFakeTimers();
  const getSavedLanguages = () =>
    result.http.getRequests('PUT /me/language').map(({ body }) => body.language);
  return { ...result, t: result.runtime.i18n.t, getSavedLanguages };
}

beforeEach(() => jest.useFakeTimers());

test('the first supported language of the device is the default', async () => {
  const { t } = await startRuntime({ languageCodes: ['he', 'fr', 'en'] });

  expect(t('talk.status.clear')).toBe('Canal libre');
});

test('a device without a supported language gets English', async () => {
  const { t } = await startRuntime({ languageCodes: ['he'] });

  expect(t('talk.status.clear')).toBe('Channel clear');
});

test('the last of two quick changes wins, although the first has to load', async () => {
  const { runtime } = await startRuntime();

  runtime.store.dispatch(updateSettings({ language: 'ar' }));
  runtime.store.dispatch(updateSettings({ language: 'en' }));
  await flushFakeTimers();

  expect(runtime.i18n.language).toBe('en');
});

test('the server is told a language that differs from the account', async () => {
  const { getSavedLanguages } = await startRuntime({ languageCodes: ['es'] });

  expect(getSavedLanguages()).toEqual(['es']);
});

test('the server is not told a language that the account has', async () => {
  const { getSavedLanguages } = await startRuntime({
    languageCodes: ['es'],
    user: buildUser({ language: 'es' }),
  });

  expect(getSavedLanguages()).toEqual([]);
});

test('a language that could not be saved is sent again at the next connection', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { runtime, adapters, http, getSavedLanguages } = await startRuntime();
  http.setRoutes({ 'PUT /me/language': dropConnection });
  runtime.store.dispatch(updateSettings({ language: 'fr' }));
  await flushFakeTimers();
  http.setRoutes({ 'PUT /me/language': null });

  adapters.socket.current.accept();
  await flushFakeTimers();

  expect(getSavedLanguages()).toEqual(['fr', 'fr']);
});

test.each([
  [0, 'لا أحد'],
  [1, 'شخص واحد'],
  [2, 'شخصان'],
  [7, '7 أشخاص'],
  [40, '40 شخصًا'],
  [500, '500 شخص'],
])('Arabic has its own plural form for %i', async (count, expectedText) => {
  const { t } = await startRuntime({ languageCodes: ['ar'] });

  expect(t('admin.members.count', { count }).replace(/\p{Cf}/gu, '')).toBe(expectedText);
});

test('a Latin name that starts an Arabic sentence is isolated after a right-to-left mark', async () => {
  const { t } = await startRuntime({ languageCodes: ['ar'] });

  expect(t('device.check.key.passed', { name: 'F9' })).toBe('\u200f\u2068F9\u2069 يعمل.');
});

test('an Arabic name that starts an English sentence is isolated after a left-to-right mark', async () => {
  const { t } = await startRuntime();

  expect(t('channels.talking', { name: 'ليلى' })).toBe('\u200e\u2068ليلى\u2069 is talking');
});

test('a shared link has no invisible character beside it', async () => {
  const { t } = await startRuntime({ languageCodes: ['ar'] });

  const text = t('admin.invite.shareText', { name: 'Yard', url: 'https://example.com/invite/A', code: 'A' });

  expect(text.split('\n')).toContain('https://example.com/invite/A');
});

test('a name is neither escaped nor interpolated', async () => {
  const { t } = await startRuntime();

  expect(t('channels.talking', { name: "<O'Neil> & {{name}}" })).toBe("<O'Neil> & {{name}} is talking");
});
