import { catchCancellation, createProgressReporter } from './createProgressReporter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('does not interrupt work that fits in a time slice', async () => {
  const onProgress = jest.fn();
  await createProgressReporter({ onProgress })(0.5);
  expect(onProgress).not.toHaveBeenCalled();
});

test('reports and yields after a time slice', async () => {
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter({ onProgress });
  jest.advanceTimersByTime(50);
  void reportProgress(0.5);
  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(jest.getTimerCount()).toBe(1);
});

test('cancelled work resolves with null', async () => {
  const monitor = { isCancelled: () => true };
  expect(await catchCancellation(createProgressReporter(monitor)(0.5), monitor)).toBeNull();
});
