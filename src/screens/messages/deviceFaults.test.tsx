import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice, renderApp, restartApp, type TestDevice } from '../../../dev/testing/renderApp';
import { TestNotifications } from '../../../dev/testing/TestNotifications';

async function createTappedDevice(): Promise<TestDevice> {
  const device = await createTestDevice('childminder');
  const notifications = new TestNotifications();
  notifications.launchTap = { id: 'tap', childId: device.server.child.id };
  return { ...device, adapters: { ...device.adapters, notifications } };
}

test('opens the thread when the app starts from a notification tap', async () => {
  renderApp(await createTappedDevice());

  expect(await screen.findByText('Only you and Ngozi can read this')).toBeOnTheScreen();
});

test('does not open the thread again when the next start delivers the same tap', async () => {
  const device = await createTappedDevice();
  renderApp(device);
  await screen.findByLabelText('Message');

  await restartApp(device);

  await screen.findByText('All caught up');
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('restores the draft with its photo when the app is destroyed while the camera is open', async () => {
  const device = await createTappedDevice();
  device.server.records.put('child', { id: device.server.child.id, photoConsent: true });
  const { imagePicker } = device.adapters;
  const cameraOpened = new Promise<void>((resolve) => {
    imagePicker.pick = () => new Promise(() => resolve());
  });
  imagePicker.takeInterruptedResult = async () => ['file:///cache/camera.jpg'];
  renderApp(device);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Look at this');
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Take a photo' }));
  await act(() => cameraOpened);

  await restartApp(device);

  expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Look at this');
});
