import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { pressButton, typeInto } from '../helpers/interactions';
import { renderApp } from '../helpers/render-app';

test('Back on the code step returns to the email address that was typed', async () => {
  await renderApp({
    isSignedIn: false,
    routes: {
      'GET /auth/providers': { items: [{ id: 'email', kind: 'email', displayName: 'Email' }] },
      'POST /auth/email/code': null,
    },
  });
  await typeInto('Email', 'maya@example.com');
  await pressButton('Email me a code');
  await screen.findByLabelText('Sign-in code');

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});
