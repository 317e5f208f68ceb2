import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform, ScrollView } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Screen } from './Screen';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;

function emitKeyboardEvents(change: 'Show' | 'Hide', height = KEYBOARD_HEIGHT) {
  const endCoordinates = { screenY: WINDOW_HEIGHT - height, height };
  const event = { duration: 0, endCoordinates };
  act(() => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${change}`, event);
    DeviceEventEmitter.emit(`keyboardDid${change}`, event);
  });
}

function renderScreen() {
  render(<Screen footer={<Button label="Save" onPress={jest.fn()} />} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: WINDOW_HEIGHT } } });
}

describe('with a keyboard', () => {
  afterEach(() => emitKeyboardEvents('Hide'));

  test('pads for a keyboard that opens', () => {
    renderScreen();
    emitKeyboardEvents('Show');

    expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  });

  test('pads for a keyboard that was open before it mounted', () => {
    emitKeyboardEvents('Show');
    renderScreen();

    expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  });

  test('removes the padding when the keyboard closes', () => {
    renderScreen();
    emitKeyboardEvents('Show');
    emitKeyboardEvents('Hide');

    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  });

  test.each([
    { name: 'pins the footer', visibleHeight: 500, expectedCount: 0 },
    { name: 'scrolls the footer', visibleHeight: 180, expectedCount: 1 },
  ])('$name when $visibleHeight points remain', ({ visibleHeight, expectedCount }) => {
    renderScreen();
    emitKeyboardEvents('Show', WINDOW_HEIGHT - visibleHeight);

    const scrollView = within(screen.UNSAFE_getByType(ScrollView));
    expect(scrollView.queryAllByText('Save')).toHaveLength(expectedCount);
  });
});

test.each([
  { name: 'beside the side rail', width: 1280, expectedPadding: 48 },
  { name: 'above the tab bar', width: 800, expectedPadding: 0 },
])('a tab $name has a bottom padding of $expectedPadding', ({ width, expectedPadding }) => {
  const size = { width, height: WINDOW_HEIGHT, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });

  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 48, left: 0 }}>
      <Screen hasBottomInset={false} isScrollable={false} />
    </SafeAreaInsetsContext>,
  );

  const [content] = screen.root.findAll((node) => node.type === 'View' && node !== screen.root);
  expect(content).toHaveStyle({ paddingBottom: expectedPadding });
});
