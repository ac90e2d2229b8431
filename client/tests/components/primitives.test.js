import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createInstance } from 'i18next';
import { I18nextProvider } from 'react-i18next';

import { Button } from '~/components/button';
import { LockedFeature } from '~/components/locked-feature';
import { QueryState } from '~/components/query-state';
import { Text } from '~/components/text';
import { Toast } from '~/components/toast';
import { OrganisationContext } from '~/contexts/organisation-context';
import ui from '~/lang/en/ui.json';

const i18n = createInstance();
i18n.init({ lng: 'en', resources: { en: { translation: { ui } } }, initAsync: false });

async function renderTranslated(element) {
  render(<I18nextProvider i18n={i18n}>{element}</I18nextProvider>);
  // Icons render again once their font has loaded.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => jest.useFakeTimers());

test('a locked control explains the feature instead of running it', async () => {
  const onPress = jest.fn();
  await renderTranslated(
    <OrganisationContext value={{ plan: 'free', role: 'member' }}>
      <LockedFeature isLocked title="Broadcast" description="Talk to every channel.">
        <Button label="Broadcast" onPress={onPress} />
      </LockedFeature>
    </OrganisationContext>,
  );

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Broadcast, needs Premium' })));

  expect(screen.getByText('Talk to every channel.')).toBeOnTheScreen();
  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['cached data over a failed refetch', { data: ['Yard'], isError: true }, 'Yard'],
  ['the empty state', { data: [] }, 'Nothing here'],
  ['the offline state without cached data', { isPaused: true }, 'No connection'],
  ['a retry after a failure', { isError: true }, 'Try again'],
])('QueryState shows %s', async (_, query, expectedText) => {
  await renderTranslated(
    <QueryState query={query} isEmpty={(names) => names.length === 0} empty={<Text>Nothing here</Text>}>
      {([name]) => <Text>{name}</Text>}
    </QueryState>,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a toast is dismissed after four seconds', async () => {
  const onDismiss = jest.fn();
  await renderTranslated(<Toast id="toast-1" message="Saved" onDismiss={onDismiss} />);
  act(() => jest.advanceTimersByTime(3999));
  expect(onDismiss).not.toHaveBeenCalled();

  act(() => jest.advanceTimersByTime(1));

  expect(onDismiss).toHaveBeenCalledWith('toast-1');
});
