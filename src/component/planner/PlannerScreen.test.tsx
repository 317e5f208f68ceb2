import { screen } from '@testing-library/react-native';
import {
  advanceSeconds,
  installFakeTimers,
  openPlanner,
  WATCH_AD_LABEL,
} from '../../../test/support/tierSetup';
import { press } from '../../../test/support/userActions';

const NO_AD_MESSAGE = 'No ad available now, try later';

afterEach(() => jest.useRealTimers());

describe('the planner on Pro', () => {
  it('marks the next step done', async () => {
    await openPlanner({ isPro: true });

    await press('Mark done');

    expect(screen.getByRole('checkbox', { name: 'Check the renewal process' })).toBeChecked();
    expect(screen.getByText('Done · Jan 10')).toBeOnTheScreen();
  });

  it('reopens a finished step', async () => {
    await openPlanner({ isPro: true });
    await press('Mark done');

    await press('Check the renewal process', 'checkbox');

    expect(screen.getByText(/0 of 3 steps done/)).toBeOnTheScreen();
  });

  it('says when all steps are done', async () => {
    await openPlanner({ isPro: true });

    for (let stepIndex = 0; stepIndex < 3; stepIndex++) await press('Mark done');

    expect(screen.getByText('All steps done')).toBeOnTheScreen();
  });

  it('starts again after recording a renewal', async () => {
    await openPlanner({ isPro: true, credential: { issueDate: '2026-06-30' } });
    await press('Mark done');

    await press('Record renewal');
    await press('Save renewal');

    expect(screen.getByText(/2028 · 0 of 3 steps done/)).toBeOnTheScreen();
  });

  it('offers Done in place of a second renewal', async () => {
    await openPlanner({ isPro: true });
    await press('Record renewal');
    await press('Save renewal');

    await press('Done');

    expect(screen.getByRole('heading', { name: 'Renewal history' })).toBeOnTheScreen();
  });

  it('masks a number in the title', async () => {
    const credential = { title: 'Master electrician ABC12345', identifier: 'ABC12345' };

    await openPlanner({ isPro: true, credential });

    expect(screen.getByRole('heading', { name: 'Master electrician ••••2345' })).toBeOnTheScreen();
  });
});

describe('the locked planner', () => {
  it('opens after going Pro', async () => {
    await openPlanner();

    await press('Go Pro');
    await press('Start free trial');

    expect(screen.getByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
  });

  it('keeps the Pro option when no ad loads', async () => {
    const { services } = await openPlanner();
    services.adGate.outcome = 'failsToLoad';

    await press(WATCH_AD_LABEL);

    expect(screen.getByText(NO_AD_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Go Pro' })).toBeEnabled();
  });

  it('stops waiting for an ad after 10 seconds', async () => {
    const { services } = await openPlanner();
    services.adGate.outcome = 'neverLoads';
    installFakeTimers();
    await press(WATCH_AD_LABEL);

    await advanceSeconds(9);
    expect(screen.queryByText(NO_AD_MESSAGE)).toBeNull();
    await advanceSeconds(1);

    expect(screen.getByText(NO_AD_MESSAGE)).toBeOnTheScreen();
  });

  it('shows no ad that loads after the user left', async () => {
    const { services } = await openPlanner();
    const showSpy = jest.spyOn(services.adGate, 'show');
    jest
      .spyOn(services.adGate, 'load')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000)));
    installFakeTimers();
    await press(WATCH_AD_LABEL);

    await press('Back');
    await advanceSeconds(5);

    expect(showSpy).not.toHaveBeenCalled();
  });

  it('retries a failed save without a second ad', async () => {
    const { services } = await openPlanner();
    services.keyValueStore.shouldFailWrites = true;
    await press(WATCH_AD_LABEL);
    services.keyValueStore.shouldFailWrites = false;

    await press('Unlock now');

    expect(screen.getByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
    expect(services.adGate.showCount).toBe(1);
  });
});
