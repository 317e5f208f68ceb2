import { screen } from '@testing-library/react-native';
import { navigateToPlanner, openPlanner, WATCH_AD_LABEL } from '../support/tierSetup';
import { press } from '../support/userActions';

function expectThreeDates() {
  for (const date of ['Thu, Apr 1', 'Sat, May 1', 'Wed, Jun 16']) {
    expect(screen.getByText(date)).toBeOnTheScreen();
  }
}

describe('acceptance check 10: unlocking the planner with an ad', () => {
  it('shows the three dates only after the ad', async () => {
    await openPlanner();
    expect(screen.queryByText('Thu, Apr 1')).toBeNull();

    await press(WATCH_AD_LABEL);

    expectThreeDates();
  });

  it('stays unlocked after a restart', async () => {
    const app = await openPlanner();
    await press(WATCH_AD_LABEL);

    await app.restart();
    await navigateToPlanner();

    expectThreeDates();
  });
});
