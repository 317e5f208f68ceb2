import type { Services } from './Services';

/** How long after a launch call resolves the app may still be paused by what it launched. */
const LAUNCH_WINDOW_MILLISECONDS = 2000;

export interface TrackedServices {
  services: Services;
  /** True while a picker, prompt or other app that Lanyard opened can be in front of it. */
  isSystemUiOpen(): boolean;
}

/** Delegates to `service` for every member that is not in `overrides`. */
function overrideMethods<Service extends object>(
  service: Service,
  overrides: Partial<Service>,
): Service {
  return Object.assign(Object.create(service), overrides);
}

/** Android reports `background` for any system UI, so the app lock needs to know who opened it. */
export function trackSystemUi(services: Services): TrackedServices {
  const { authenticator, billing, clock } = services;
  const { documentViewer, filePicker, notifier, shareSheet } = services;
  let pendingCallCount = 0;
  let launchedAt = -Infinity;

  /** For a call that settles when its system UI closes. */
  async function trackCall<Result>(call: () => Promise<Result>): Promise<Result> {
    pendingCallCount += 1;
    try {
      return await call();
    } finally {
      pendingCallCount -= 1;
    }
  }

  /** For a call that can resolve before its system UI appears. */
  async function trackLaunch<Result>(call: () => Promise<Result>): Promise<Result> {
    const result = await trackCall(call);
    launchedAt = clock.getNow();
    return result;
  }

  return {
    isSystemUiOpen: () =>
      pendingCallCount > 0 || Math.abs(clock.getNow() - launchedAt) < LAUNCH_WINDOW_MILLISECONDS,
    services: {
      ...services,
      authenticator: overrideMethods(authenticator, {
        authenticate: (message) => trackCall(() => authenticator.authenticate(message)),
      }),
      billing: overrideMethods(billing, {
        purchase: (packageId) => trackCall(() => billing.purchase(packageId)),
        restore: () => trackCall(() => billing.restore()),
        openSubscriptionManagement: () => trackLaunch(() => billing.openSubscriptionManagement()),
      }),
      documentViewer: overrideMethods(documentViewer, {
        openDocument: (...args) => trackLaunch(() => documentViewer.openDocument(...args)),
      }),
      filePicker: overrideMethods(filePicker, {
        pickPhoto: (source) => trackCall(() => filePicker.pickPhoto(source)),
        pickDocument: (...args) => trackCall(() => filePicker.pickDocument(...args)),
        saveDocument: (...args) => trackCall(() => filePicker.saveDocument(...args)),
      }),
      notifier: overrideMethods(notifier, {
        requestPermission: () => trackCall(() => notifier.requestPermission()),
        openNotificationSettings: () => trackLaunch(() => notifier.openNotificationSettings()),
        openHibernationSettings: () => trackLaunch(() => notifier.openHibernationSettings()),
      }),
      shareSheet: overrideMethods(shareSheet, {
        shareFile: (...args) => trackLaunch(() => shareSheet.shareFile(...args)),
        shareText: (text) => trackLaunch(() => shareSheet.shareText(text)),
      }),
    },
  };
}
