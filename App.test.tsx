import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice, renderApp } from './dev/testing/renderApp';

async function checkInSeededChild(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: /^Check in Amara Okafor/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Check in at 09:00' }));
}

test('opens at Sign in on a new installation', async () => {
  renderApp(await createTestDevice());

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('shows the setting’s children after signing in', async () => {
  renderApp(await createTestDevice());

  fireEvent.changeText(await screen.findByLabelText('Email'), 'maya@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'muddy-puddles');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Amara O.')).toBeOnTheScreen();
});

test('uploads an offline check-in when the connection returns', async () => {
  const device = await createTestDevice('childminder');
  renderApp(device);
  await screen.findByText('Amara O.');
  act(() => device.network.setConnected(false));
  await checkInSeededChild();
  await screen.findByText('Offline – 1 change waiting');

  act(() => device.network.setConnected(true));

  await waitFor(() =>
    expect(device.server.records.list('attendance')).toMatchObject([
      { childId: device.server.child.id, checkIn: '2027-01-12T09:00:00.000Z' },
    ]),
  );
});
