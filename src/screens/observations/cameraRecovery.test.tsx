import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getShortChildName } from '@/domain/child/childName';
import { buildObservation } from '../../../dev/factories/observations';
import { createTestDevice, renderApp, restartApp } from '../../../dev/testing/renderApp';

const NOTE = 'Built a tower of nine blocks.';

test('restores the draft with its photo after Android destroys the app while the camera is open', async () => {
  const device = await createTestDevice('childminder');
  const { adapters, server } = device;
  server.records.put('child', { ...server.child, photoConsent: true });
  const pick = jest.spyOn(adapters.imagePicker, 'pick').mockReturnValue(new Promise(() => undefined));
  renderApp(device);
  fireEvent.press(await screen.findByLabelText('Observation'));
  fireEvent.press(await screen.findByLabelText(getShortChildName(server.child)));
  fireEvent.changeText(screen.getByLabelText('What did you see?'), NOTE);
  fireEvent.press(await screen.findByLabelText(/^Camera/));
  await waitFor(() => expect(pick).toHaveBeenCalled());

  const imagePicker = { ...adapters.imagePicker, takeInterruptedResult: async () => ['file:///cache/camera.jpg'] };
  await restartApp(device, { imagePicker });

  expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
  expect(await screen.findByLabelText('View photo')).toBeOnTheScreen();
});

test('restores the unsaved note and photos of a shared observation', async () => {
  const device = await createTestDevice('childminder');
  const { adapters, server } = device;
  server.records.put('child', { ...server.child, photoConsent: true });
  server.records.put('observation', buildObservation(server.child, { note: 'Built a tower.', status: 'shared' }));
  renderApp(device);
  fireEvent.press(await screen.findByRole('tab', { name: 'Children' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Amara/ }));
  fireEvent.press(await screen.findByRole('tab', { name: 'Observations' }));
  fireEvent.press(await screen.findByText('Built a tower.'));
  fireEvent.press(await screen.findByRole('button', { name: /^Edit( observation)?$/ }));
  fireEvent.changeText(await screen.findByLabelText('What did you see?'), NOTE);
  fireEvent.press(await screen.findByLabelText(/^Camera/));
  await screen.findByLabelText('View photo');
  const pick = jest.spyOn(adapters.imagePicker, 'pick').mockReturnValue(new Promise(() => undefined));
  fireEvent.press(screen.getByLabelText(/^Camera/));
  await waitFor(() => expect(pick).toHaveBeenCalled());

  const imagePicker = { ...adapters.imagePicker, takeInterruptedResult: async () => ['file:///cache/camera.jpg'] };
  await restartApp(device, { imagePicker });

  expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
  expect(await screen.findByLabelText('View photo 2 of 2')).toBeOnTheScreen();
});
