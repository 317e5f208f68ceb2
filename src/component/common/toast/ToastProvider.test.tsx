import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ToastProvider } from './ToastProvider';
import { useToast } from './useToast';

function renderToastProvider() {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });
  return (request) => act(async () => result.current(request));
}

function advanceTime(milliseconds) {
  act(() => jest.advanceTimersByTime(milliseconds));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast is announced', async () => {
  await renderToastProvider()({ message: 'Renewal saved' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Renewal saved');
});

test('a toast hides after four seconds', async () => {
  await renderToastProvider()({ message: 'Saved' });
  advanceTime(3999);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  advanceTime(1);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a replacing toast gets its own timeout', async () => {
  const showToast = renderToastProvider();
  await showToast({ message: 'First' });
  advanceTime(3000);
  await showToast({ message: 'Second' });
  advanceTime(3000);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('pressing the action runs it and hides the toast', async () => {
  const onPress = jest.fn();
  await renderToastProvider()({ message: 'Archived', action: { label: 'Undo', onPress } });
  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Archived')).toBeNull();
});
