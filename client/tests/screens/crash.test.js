import { screen } from '@testing-library/react-native';

import { ChannelsPane } from '~/components/channel/channels-pane';

import { renderApp } from '../helpers/render-app';

jest.mock('~/components/channel/channels-pane');

const ERROR = new Error('render failed');

test('a render error is shown and reported', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  ChannelsPane.mockImplementation(() => {
    throw ERROR;
  });

  const { adapters } = await renderApp();

  expect(await screen.findByText('This screen stopped working')).toBeVisible();
  expect(adapters.crashReporter.reports).toEqual([{ operation: 'Rendering a screen', error: ERROR }]);
});
