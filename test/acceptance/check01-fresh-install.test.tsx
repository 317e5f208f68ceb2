import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('a fresh install opens on the empty dashboard', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'Add your first holder' })).toBeOnTheScreen();
});

test('a fresh install asks for no account', async () => {
  await renderApp();
  expect(screen.getByText('No account, no tracking. Works offline.')).toBeOnTheScreen();
  expect(screen.queryByText(/sign in|sign up|log in|email/i)).toBeNull();
});
