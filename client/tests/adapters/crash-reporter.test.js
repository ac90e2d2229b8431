import Bugsnag from '@bugsnag/expo';

import { createCrashReporter } from '~/adapters/crash-reporter';

const mockSendEvent = jest.fn();

jest.mock('@bugsnag/delivery-expo', () => () => ({ sendEvent: mockSendEvent }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// Bugsnag starts once per process, so the order of these tests matters.
test('without a key, Bugsnag is not started', () => {
  delete process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;

  createCrashReporter();

  expect(Bugsnag.isStarted()).toBe(false);
});

test('with a key, a report is sent without the id of the device', () => {
  jest.spyOn(console, 'debug').mockImplementation(() => {});
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = '0'.repeat(32);

  createCrashReporter().reportError('Testing', new Error('refused ann@example.com'));

  const event = mockSendEvent.mock.calls[0][0].events[0].toJSON();
  expect(event.exceptions[0].message).toBe('refused [REDACTED]');
  expect([event.context, event.user.id, event.device.id]).toEqual(['Testing', '[REDACTED]', undefined]);
});
