import SystemPicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createDateTimePickers } from './dateTimePickers';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const { DatePicker, TimePicker } = createDateTimePickers();
const onValueChange = jest.fn();
const onDismiss = jest.fn();

function createDatePicker(overrides = {}) {
  return (
    <DatePicker
      label="Expiry date"
      value="2027-03-31"
      minimumDate="1950-01-01"
      maximumDate="2100-12-31"
      onValueChange={onValueChange}
      onDismiss={onDismiss}
      {...overrides}
    />
  );
}

function renderTimePicker() {
  render(
    <TimePicker label="Time" value="09:05" onValueChange={onValueChange} onDismiss={onDismiss} />,
  );
}

function getSystemProps() {
  return SystemPicker.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('is a dialog on Android and a view on iOS', () => {
  const expectedPresentation = Platform.select({ android: 'dialog', ios: 'inline' });

  expect(createDateTimePickers().presentation).toBe(expectedPresentation);
});

test('shows a date as noon in UTC', () => {
  render(createDatePicker());

  expect(getSystemProps()).toMatchObject({
    mode: 'date',
    timeZoneName: 'UTC',
    value: new Date('2027-03-31T12:00:00Z'),
  });
});

test.each([
  ['2028-02-29T12:00:00Z', '2028-02-29'],
  ['1949-12-31T12:00:00Z', '1950-01-01'],
  ['2101-01-01T12:00:00Z', '2100-12-31'],
])('reports the instant %s as %s', (timestamp, expectedDate) => {
  render(createDatePicker());

  getSystemProps().onValueChange({}, new Date(timestamp));

  expect(onValueChange).toHaveBeenCalledWith(expectedDate);
});

test('reports a dismissal to the latest callback', () => {
  const latestOnDismiss = jest.fn();
  render(createDatePicker());
  screen.rerender(createDatePicker({ onDismiss: latestOnDismiss }));

  getSystemProps().onDismiss();

  expect(latestOnDismiss).toHaveBeenCalled();
});

test('keeps its callback identities, so a render does not reset the Android dialog', () => {
  render(createDatePicker());
  const firstProps = getSystemProps();

  screen.rerender(createDatePicker({ onValueChange: jest.fn(), onDismiss: jest.fn() }));

  expect(getSystemProps().onValueChange).toBe(firstProps.onValueChange);
  expect(getSystemProps().onDismiss).toBe(firstProps.onDismiss);
});

test('shows a time in UTC', () => {
  renderTimePicker();

  expect(getSystemProps()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T09:05:00Z'),
  });
});

test('reports the chosen time as HH:mm', () => {
  renderTimePicker();

  getSystemProps().onValueChange({}, new Date('2000-01-01T23:30:00Z'));

  expect(onValueChange).toHaveBeenCalledWith('23:30');
});
