import { createFakeServices } from '../../dev/createFakeServices';
import type { Services } from './Services';
import { trackSystemUi } from './systemUiTracking';

describe('trackSystemUi', () => {
  it.each<[string, (services: Services) => Promise<unknown>]>([
    ['the camera', ({ filePicker }) => filePicker.pickPhoto('camera')],
    ['the document picker', ({ filePicker }) => filePicker.pickDocument('evidence')],
    ['the save dialog', ({ filePicker }) => filePicker.saveDocument('/absent', 'text/csv')],
    ['a purchase', ({ billing }) => billing.purchase('monthly')],
    ['a restore', ({ billing }) => billing.restore()],
    ['the permission prompt', ({ notifier }) => notifier.requestPermission()],
    ['the authenticator', ({ authenticator }) => authenticator.authenticate('Unlock')],
  ])('reports %s until its call settles', async (_, call) => {
    const { services, isSystemUiOpen } = trackSystemUi(createFakeServices());

    const result = call(services);
    expect(isSystemUiOpen()).toBe(true);

    await Promise.allSettled([result]);
    expect(isSystemUiOpen()).toBe(false);
  });

  it('reports a launched app for two seconds after its call resolves', async () => {
    const fakes = createFakeServices();
    const { services, isSystemUiOpen } = trackSystemUi(fakes);

    await services.shareSheet.shareText('Ready');
    expect(isSystemUiOpen()).toBe(true);

    fakes.clock.setNow(fakes.clock.getNow() + 2000);
    expect(isSystemUiOpen()).toBe(false);
  });

  it('does not report a call that shows nothing', () => {
    const { services, isSystemUiOpen } = trackSystemUi(createFakeServices());

    void services.billing.getEntitlement();

    expect(isSystemUiOpen()).toBe(false);
  });
});
