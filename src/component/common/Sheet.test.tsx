import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TABLET_SIZE = { width: 1194, height: 834, scale: 2, fontScale: 1 };

function setWindowSize(size) {
  act(() => Dimensions.set({ window: size, screen: size }));
}

function createTouchEvent(previousPageY, currentPageY, timestamp) {
  const touch = {
    touchActive: true,
    previousPageX: 0,
    currentPageX: 0,
    previousPageY,
    currentPageY,
    currentTimeStamp: timestamp,
  };
  return {
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timestamp,
      touchBank: [touch],
    },
  };
}

async function dragHeader(distance, durationMilliseconds) {
  const title = screen.getByRole('heading');
  const moveEvent = createTouchEvent(0, distance, durationMilliseconds);
  fireEvent(title, 'responderGrant', createTouchEvent(0, 0, 0));
  fireEvent(title, 'responderMove', moveEvent);
  await act(async () => fireEvent(title, 'responderRelease', moveEvent));
}

beforeEach(() => setWindowSize(PHONE_SIZE));

test.each([
  { name: 'a long drag closes', distance: 200, duration: 1000, expectedCloseCount: 1 },
  { name: 'a fast short drag closes', distance: 40, duration: 20, expectedCloseCount: 1 },
  { name: 'a slow short drag does not close', distance: 40, duration: 1000, expectedCloseCount: 0 },
  { name: 'an upward drag does not close', distance: -200, duration: 20, expectedCloseCount: 0 },
])('$name the sheet', async ({ distance, duration, expectedCloseCount }) => {
  const onClose = jest.fn();
  render(<Sheet title="Record renewal" onClose={onClose} />);
  await dragHeader(distance, duration);
  expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
});

test('content stays mounted when the sheet becomes a dialog', () => {
  render(
    <Sheet title="Record renewal" onClose={jest.fn()}>
      <TextField label="Notes" />
    </Sheet>,
  );
  const input = screen.getByLabelText('Notes');
  setWindowSize(TABLET_SIZE);
  expect(screen.getByLabelText('Notes') === input).toBe(true);
});
