import { screen } from '@testing-library/react-native';
import { buildRecords } from '../../dev/sample/buildRecords';
import { renderApp } from '../../test/support/renderApp';
import { press } from '../../test/support/userActions';

test('hides the route beneath a modal from screen readers', async () => {
  const credential = { title: 'Master electrician', expiryDate: '2027-01-30' };
  await renderApp({
    records: buildRecords({ holders: [{ name: 'Dana', credentials: [credential] }] }),
  });
  await press(/Master electrician/);

  await press('Edit credential');

  // The test renderer also honours `aria-hidden` on a native screen, so only a View counts.
  const hiddenViews = screen.root.findAll(
    (node) => node.type === 'View' && node.props['aria-hidden'] === true,
  );
  const hiddenButtons = hiddenViews.flatMap((view) =>
    view.findAllByProps({ label: 'Edit credential' }),
  );
  expect(hiddenButtons).toHaveLength(1);
});
