import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakeServices, type FakeServices } from '../../dev/createFakeServices';
import { storeRecords } from '../../dev/sample/storeRecords';
import { textDateTimePickers } from '../../dev/textDateTimePickers.fake';
import { loadRecords } from '../../src/api/repository/loadRecords';
import { TaskQueue } from '../../src/api/TaskQueue';
import { App } from '../../src/App';
import { EMPTY_RECORDS } from '../../src/domain/record/records';
import type { Records } from '../../src/domain/record/types';

const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1194, height: 834 };

interface RenderOptions {
  records?: Records;
  services?: FakeServices;
  windowSize?: typeof PHONE_SIZE;
}

const setRealTimeout = setTimeout;
let currentQueue = new TaskQueue();

/** Waits for the writes and follow-up work of the rendered app, and for what they render. */
export async function waitForIdle() {
  await act(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    await currentQueue.waitUntilIdle();
  });
}

/** The tab navigator updates its state from a timer, 32 ms after the frame in which it changes tab. */
export async function waitForTabTransition() {
  for (const delay of [20, 40])
    await act(() => new Promise((resolve) => setRealTimeout(resolve, delay)));
  await waitForIdle();
}

function setWindowSize(windowSize: typeof PHONE_SIZE) {
  const size = { ...windowSize, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

/** Launches the whole app on fake services. `restart` launches it again on the same services. */
export async function renderApp(options: RenderOptions = {}) {
  const { records, services = createFakeServices(), windowSize = PHONE_SIZE } = options;
  services.dateTimePickers = textDateTimePickers;
  if (records) await storeRecords(services, records);
  setWindowSize(windowSize);

  async function launch() {
    currentQueue = new TaskQueue();
    render(<App services={services} queue={currentQueue} />);
    await waitForIdle();
    await waitForTabTransition();
  }

  await launch();
  return {
    services,
    async getStoredRecords() {
      const result = await loadRecords(services.keyValueStore);
      if (result.status === 'absent') return EMPTY_RECORDS;
      if (result.status !== 'loaded') throw new Error(`The store has status=${result.status}.`);
      return result.records;
    },
    async restart() {
      screen.unmount();
      await launch();
    },
  };
}
