import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { waitForIdle } from '../../../test/support/renderApp';
import { openPaywall, queryPaywall } from '../../../test/support/tierSetup';
import { press } from '../../../test/support/userActions';

function openPaywallWith(billingControls: object) {
  const services = createFakeServices();
  Object.assign(services.billing, billingControls);
  return openPaywall(services);
}

describe('the paywall', () => {
  it('states the trial, the later price and the renewal', async () => {
    await openPaywall();

    expect(
      screen.getByText(/^Free for 7 days, then renews automatically at \$4\.99 a month until you/),
    ).toBeOnTheScreen();
  });

  it('offers no trial to a user who is not eligible', async () => {
    await openPaywallWith({ isTrialEligible: false });

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/7 days/)).toBeNull();
  });

  it('buys the selected plan and closes', async () => {
    const { services } = await openPaywall();
    expect(queryPaywall()).toBeOnTheScreen();

    await press(/^Annual/, 'radio');
    await press('Subscribe');

    expect(services.billing.purchaseRequests).toEqual(['annual']);
    expect(queryPaywall()).toBeNull();
  });

  it('shows that the plans are loading', async () => {
    await openPaywallWith({ connection: 'unresponsive' });

    expect(screen.getByText('Loading plans…')).toBeOnTheScreen();
  });

  it('loads the plans on a retry after being offline', async () => {
    const { services } = await openPaywallWith({ connection: 'offline' });
    services.billing.connection = 'online';

    await press('Try again');

    expect(screen.getByText('$39.99 / year')).toBeOnTheScreen();
  });

  it('starts no second purchase while one is in progress', async () => {
    const { services } = await openPaywall();
    services.billing.connection = 'unresponsive';

    await press('Start free trial');
    await press('Waiting for the store');

    expect(services.billing.purchaseRequests).toEqual(['monthly']);
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['refused', 'The purchase was declined'],
    ['pending', 'Waiting for approval'],
  ])('stays open with a message when a purchase is %s', async (purchaseOutcome, message) => {
    await openPaywallWith({ purchaseOutcome });

    await press('Start free trial');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('reports a purchase that the store did not answer', async () => {
    const { services } = await openPaywall();
    services.billing.connection = 'offline';

    await press('Start free trial');

    expect(screen.getByText(/got no answer/)).toBeOnTheScreen();
  });

  it('leaves the terms open when a purchase is approved, and closes after them', async () => {
    const { services } = await openPaywall();
    await press('Terms');

    act(() => services.billing.emitStoreEvent(true));
    await waitForIdle();
    expect(screen.getByText('When Pro ends')).toBeOnTheScreen();
    await press('Close');

    expect(queryPaywall()).toBeNull();
  });

  it('closes with a confirmation after a restore', async () => {
    const { services } = await openPaywall();
    services.billing.isPro = true;

    await press('Restore');

    expect(queryPaywall()).toBeNull();
    expect(screen.getByText('Lanyard Pro restored')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await press('Restore');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});
