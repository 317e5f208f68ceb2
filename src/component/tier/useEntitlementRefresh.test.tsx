import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { buildRecords } from '../../../dev/sample/buildRecords';
import { renderApp, waitForIdle } from '../../../test/support/renderApp';
import { emitLifecycleEvent, openTab } from '../../../test/support/userActions';

const PRO_RECORDS = buildRecords({ isPro: true, holders: [{ name: 'Dana Ruiz' }] });

function createServicesAfterMonth() {
  const services = createFakeServices();
  services.clock.advanceDays(30);
  return services;
}

describe('the entitlement refresh', () => {
  it('shows cached Pro at launch while the store has not answered', async () => {
    const services = createServicesAfterMonth();
    services.billing.connection = 'unresponsive';

    await renderApp({ records: PRO_RECORDS, services });
    await openTab('Settings');

    expect(screen.getByText('Every feature is unlocked.')).toBeOnTheScreen();
  });

  it('never passes through the free tier when launched online after a month', async () => {
    const services = createServicesAfterMonth();

    const app = await renderApp({ records: PRO_RECORDS, services });

    expect((await app.getStoredRecords()).entitlement).toEqual({
      isPro: true,
      lastEntitlementCheck: services.clock.getNow(),
      downgradedAt: null,
      reminderRestartMinute: null,
    });
  });

  it('ends Pro when launched offline after a month', async () => {
    const services = createServicesAfterMonth();
    services.billing.connection = 'offline';

    const app = await renderApp({ records: PRO_RECORDS, services });

    expect((await app.getStoredRecords()).entitlement.isPro).toBe(false);
  });

  it('follows a store event', async () => {
    const app = await renderApp({ records: PRO_RECORDS });

    act(() => app.services.billing.emitStoreEvent(false));
    await waitForIdle();

    expect((await app.getStoredRecords()).entitlement.isPro).toBe(false);
  });

  it('defers a store event in the background to the next foreground', async () => {
    const app = await renderApp({ records: PRO_RECORDS });
    await emitLifecycleEvent(app.services, 'background');

    act(() => app.services.billing.emitStoreEvent(false));
    await waitForIdle();
    expect((await app.getStoredRecords()).entitlement.isPro).toBe(true);
    await emitLifecycleEvent(app.services, 'active');

    expect((await app.getStoredRecords()).entitlement.isPro).toBe(false);
  });

  it('ignores a call that fails after the app left the foreground', async () => {
    const services = createServicesAfterMonth();
    let rejectReply!: (error: Error) => void;
    const reply = new Promise<never>((_, reject) => (rejectReply = reject));
    jest.spyOn(services.billing, 'getEntitlement').mockReturnValueOnce(reply);
    const app = await renderApp({ records: PRO_RECORDS, services });
    await emitLifecycleEvent(services, 'background');

    rejectReply(new Error('SERVICE_DISCONNECTED'));
    await waitForIdle();

    expect((await app.getStoredRecords()).entitlement.isPro).toBe(true);
  });
});
