import { act, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform, Pressable, Text } from 'react-native';
import { OverlayProvider } from './OverlayProvider';
import { useOverlay } from './useOverlay';

const DELETE_REQUEST = { title: 'Delete it?', message: 'This is final.', confirmLabel: 'Delete' };

function StubPicker({ value, onValueChange }) {
  return (
    <Pressable
      role="button"
      aria-label={`Change ${value}`}
      onPress={() => onValueChange('2028-02-03')}
    />
  );
}

/** Opens an overlay through `request`, and returns a mock that receives its result. */
async function openOverlay(request, presentation = 'inline') {
  const onResult = jest.fn();
  function OpenButton() {
    const overlay = useOverlay();
    return (
      <Pressable role="button" onPress={() => void request(overlay).then(onResult)}>
        <Text>Open</Text>
      </Pressable>
    );
  }
  render(
    <OverlayProvider
      dateTimePickers={{ presentation, DatePicker: StubPicker, TimePicker: StubPicker }}
    >
      <OpenButton />
    </OverlayProvider>,
  );
  await pressButton('Open');
  return onResult;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Delete', 'confirm'],
  ['Archive', 'alternative'],
  ['Cancel', 'cancel'],
])('the %s button resolves confirm with %s', async (buttonName, expectedAnswer) => {
  const onResult = await openOverlay(({ confirm }) =>
    confirm({ ...DELETE_REQUEST, alternativeLabel: 'Archive' }),
  );
  await pressButton(buttonName);
  expect(onResult).toHaveBeenCalledWith(expectedAnswer);
});

test('content under an overlay is hidden from screen readers until it closes', async () => {
  await openOverlay(({ confirm }) => confirm(DELETE_REQUEST));
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  await pressButton('Cancel');
  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

test('the Android back button closes only the top overlay', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onResult = await openOverlay(({ confirm }) => {
    confirm({ ...DELETE_REQUEST, title: 'Lower dialog' });
    return confirm(DELETE_REQUEST);
  });
  await act(async () => addListener.mock.lastCall[1]());
  expect(onResult).toHaveBeenCalledWith('cancel');
  expect(screen.getByRole('heading', { name: 'Lower dialog' })).toBeOnTheScreen();
});

test('selectOption resolves with a falsy value unchanged', async () => {
  const options = [{ value: null, label: 'No template' }];
  const onResult = await openOverlay(({ selectOption }) =>
    selectOption({ title: 'Pick', options }),
  );
  await pressButton('No template');
  expect(onResult).toHaveBeenCalledWith(null);
});

test('a long option list is searchable without accents', async () => {
  const options = Array.from({ length: 500 }, (_, index) => ({ value: index, label: `H${index}` }));
  options.push({ value: 500, label: 'Tomás Barros' });
  const onResult = await openOverlay(({ selectOption }) =>
    selectOption({ title: 'Pick', options }),
  );
  await userEvent.paste(screen.getByLabelText('Search'), 'tomas');
  await pressButton('Tomás Barros');
  expect(onResult).toHaveBeenCalledWith(500);
});

describe('pickDate', () => {
  const requestDate = ({ pickDate }) => pickDate({ label: 'Expiry date', value: '2027-01-10' });

  test('an inline picker resolves with the changed date on Done', async () => {
    const onResult = await openOverlay(requestDate);
    await pressButton('Change 2027-01-10');
    await pressButton('Done');
    expect(onResult).toHaveBeenCalledWith('2028-02-03');
  });

  test('closing an inline picker discards the change', async () => {
    const onResult = await openOverlay(requestDate);
    await pressButton('Change 2027-01-10');
    await pressButton('Close');
    expect(onResult).toHaveBeenCalledWith(undefined);
  });

  test('a dialog picker resolves with its first change', async () => {
    const onResult = await openOverlay(requestDate, 'dialog');
    await pressButton('Change 2027-01-10');
    expect(onResult).toHaveBeenCalledWith('2028-02-03');
  });

  test('a value before minimumDate starts at minimumDate', async () => {
    const onResult = await openOverlay(({ pickDate }) =>
      pickDate({ label: 'As of', value: '2027-01-10', minimumDate: '2027-06-01' }),
    );
    await pressButton('Done');
    expect(onResult).toHaveBeenCalledWith('2027-06-01');
  });
});
