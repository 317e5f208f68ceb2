import { screen } from '@testing-library/react-native';
import { buildRecords } from '../../../dev/sample/buildRecords';
import { renderApp } from '../../../test/support/renderApp';
import { emitLifecycleEvent, openTab, press } from '../../../test/support/userActions';
import { HEADLINES } from '../tier/paywallCopy';

async function renderAfterSubscriptionExpiry() {
  const { services } = await renderApp({
    records: buildRecords({
      isPro: true,
      templates: [{ name: 'Crew', versions: [[{ title: 'License' }], [{ title: 'CPR' }]] }],
      holders: [{ name: 'Dana', templateName: 'Crew', templateVersion: 1 }],
    }),
  });
  services.billing.isPro = false;
  await emitLifecycleEvent(services, 'active');
}

describe('on the free tier', () => {
  beforeEach(() => renderApp({ records: buildRecords({ holders: [{ name: 'Dana' }] }) }));

  it('the Templates tab offers Pro', async () => {
    await openTab('Templates');
    await press('See Lanyard Pro');

    expect(screen.getByText(HEADLINES.templates.title)).toBeOnTheScreen();
  });

  it('the template field opens the paywall', async () => {
    await openTab('Holders');
    await press(/Dana/);
    await press('Edit holder');
    await press('Template, No template');

    expect(screen.getByText(HEADLINES.templates.title)).toBeOnTheScreen();
  });

  it('the grid opens the paywall', async () => {
    await openTab('Holders');
    await press('Grid', 'radio');

    expect(screen.getByText(HEADLINES.grid.title)).toBeOnTheScreen();
  });
});

describe('after the subscription expires', () => {
  beforeEach(renderAfterSubscriptionExpiry);

  it('a template stays readable', async () => {
    await openTab('Templates');
    await press(/^Crew/);

    expect(screen.getByText('CPR')).toBeOnTheScreen();
  });

  it.each(['Edit template', 'Apply to holders', 'Update to version 2'])(
    '"%s" opens the paywall',
    async (buttonName) => {
      await openTab('Templates');
      await press(/^Crew/);
      await press(buttonName);

      expect(screen.getByText(HEADLINES.templates.title)).toBeOnTheScreen();
    },
  );

  it('the grid opens the paywall', async () => {
    await openTab('Holders');
    await press('Grid', 'radio');

    expect(screen.getByText(HEADLINES.grid.title)).toBeOnTheScreen();
  });
});
