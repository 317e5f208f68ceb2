import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import {
  advanceSeconds,
  installFakeTimers,
  openPlanner,
  WATCH_AD_LABEL,
} from '../../../test/support/tierSetup';
import { emitLifecycleEvent, press } from '../../../test/support/userActions';
import { createPromotionAdGate } from '../../api/promotionAdGate';
import { countEntries, listEntries } from '../../domain/record/shardedCollection';

async function startPromotion() {
  const services = Object.assign(createFakeServices(), { adGate: createPromotionAdGate() });
  const app = await openPlanner({ services });
  installFakeTimers();
  await press(WATCH_AD_LABEL);
  return app;
}

afterEach(() => jest.useRealTimers());

describe('the bundled promotion', () => {
  it('unlocks the planner after 15 seconds', async () => {
    const app = await startPromotion();

    await advanceSeconds(14);
    expect(screen.getByText('Planner unlocks in 1 second')).toBeOnTheScreen();
    await advanceSeconds(1);

    const { plannerUnlocks } = await app.getStoredRecords();
    expect(listEntries(plannerUnlocks)).toMatchObject([{ method: 'ad' }]);
    expect(screen.getByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
  });

  it('unlocks nothing when it is closed early', async () => {
    const app = await startPromotion();
    await advanceSeconds(14);

    await press('Close ad');
    await advanceSeconds(5);

    expect(screen.getByText(/^Watch the ad to the end/)).toBeOnTheScreen();
    expect(countEntries((await app.getStoredRecords()).plannerUnlocks)).toBe(0);
  });

  it('pauses in the background', async () => {
    const { services } = await startPromotion();
    await advanceSeconds(5);

    await emitLifecycleEvent(services, 'background');
    await advanceSeconds(60);
    await emitLifecycleEvent(services, 'active');
    await advanceSeconds(1);

    expect(screen.getByText('Planner unlocks in 9 seconds')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('is dismissed by the back button, which leaves the planner open', async () => {
      await startPromotion();

      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByText(/^Watch the ad to the end/)).toBeOnTheScreen();
    });
  }

  it('fails to load without a presenter', async () => {
    await expect(createPromotionAdGate().load()).rejects.toThrow('PromotionHost');
  });
});
