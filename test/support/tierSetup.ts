import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/createFakeServices';
import { buildRecords, type CredentialSample } from '../../dev/sample/buildRecords';
import { renderApp, waitForIdle } from './renderApp';
import { openTab, press } from './userActions';

export const WATCH_AD_LABEL = 'Watch an ad to unlock for this credential';

export function queryPaywall() {
  return screen.queryByLabelText('Lanyard Pro');
}

/** Launches on the free tier with one holder, and opens the paywall by adding another. */
export async function openPaywall(services = createFakeServices()) {
  const records = buildRecords({ holders: [{ name: 'Dana Ruiz' }] });
  const app = await renderApp({ records, services });
  await openTab('Holders');
  await press('Add holder');
  return app;
}

interface PlannerSample {
  isPro?: boolean;
  credential?: Partial<CredentialSample>;
  services?: ReturnType<typeof createFakeServices>;
}

export async function navigateToPlanner() {
  await press(/^Master electrician/);
  await press('Planner');
}

/** Launches with one credential that expires on 2027-06-30, and opens its planner. */
export async function openPlanner({ isPro, credential, services }: PlannerSample = {}) {
  const credentials = [{ title: 'Master electrician', expiryDate: '2027-06-30', ...credential }];
  const records = buildRecords({ isPro, holders: [{ name: 'Dana Ruiz', credentials }] });
  const app = await renderApp({ records, services });
  await navigateToPlanner();
  return app;
}

/** Leaves `setImmediate` real, because `waitForIdle` depends on it. */
export function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
}

export async function advanceSeconds(seconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  await waitForIdle();
}
