import { renderApp } from '../../dev/testing/renderApp';
import { pressControl } from './screenInteractions';

const failToSaveToggle = async () => {
  const renderedApp = await renderApp();
  renderedApp.device.storage.failWrites();
  await pressControl('switch', 'Music');
  return renderedApp;
};

test('invalid stored data shows a notice until it is dismissed', async () => {
  const { activity } = await renderApp({ storedValues: { pill_settings: [] } });
  expect(activity.getByRole('alert')).toHaveTextContent(/could not be read/);

  await pressControl('button', 'Dismiss');

  expect(activity.queryByRole('alert')).toBeNull();
});

test('a failed write shows "Could not save" and keeps the value', async () => {
  const { activity } = await failToSaveToggle();

  expect(activity.getByText('Could not save')).toBeVisible();
  expect(activity.getByRole('switch', { name: 'Music' })).not.toBeChecked();
});

test('a successful retry removes the error', async () => {
  const { activity, device } = await failToSaveToggle();
  device.storage.clearFailures();

  await pressControl('button', 'Try again');

  expect(activity.queryByText('Could not save')).toBeNull();
});

test('a failed retry shows an error toast', async () => {
  const { activity } = await failToSaveToggle();

  await pressControl('button', 'Try again');

  expect(activity.getByText(/Still not saved/)).toBeOnTheScreen();
});
