import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { toTimestamp } from '@/domain/time/londonTime';
import { buildAttendance } from '../../../dev/factories/records';
import { createTestDevice, renderApp, type TestDevice } from '../../../dev/testing/renderApp';
import { TODAY } from '../../../dev/testTime';

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Returns a function after which every SQLite write on device fails. */
function injectWriteFault({ adapters: { database } }: TestDevice): () => void {
  const openConnection = database.open;
  let isDiskFull = false;
  database.open = async (name) => {
    const connection = await openConnection(name);
    return {
      ...connection,
      runAsync: (sql, parameters) =>
        isDiskFull ? Promise.reject(new Error('database or disk is full')) : connection.runAsync(sql, parameters),
    };
  };
  return () => {
    isDiskFull = true;
  };
}

test('a failed SQLite write shows an error and leaves the chip unchanged', async () => {
  const device = await createTestDevice('childminder');
  const fillDisk = injectWriteFault(device);
  renderApp(device);
  await pressButton(/^Check in Amara/);

  fillDisk();
  await pressButton('Check in at 09:00');

  expect(await screen.findByText(/This device couldn’t save/)).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(screen.getByText('Expected')).toBeOnTheScreen();
});

test('"Undo" returns a checked-in child to expected', async () => {
  renderApp(await createTestDevice('childminder'));
  await pressButton(/^Check in Amara/);
  await pressButton('Check in at 09:00');
  await screen.findByText('In 09:00');

  await pressButton('Undo');

  expect(await screen.findByText('Expected')).toBeOnTheScreen();
});

test('waking after midnight shows the new date and flags the open record', async () => {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  const device = await createTestDevice('childminder');
  device.server.records.put('attendance', buildAttendance(device.server.child, { date: TODAY, start: '08:00' }));
  renderApp(device);
  await screen.findByText('In 08:00');

  device.adapters.clock.getNow = () => new Date(toTimestamp('2027-01-13', '07:00'));
  await act(async () => addAppStateListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByText('Wednesday 13 January')).toBeOnTheScreen();
  expect(await screen.findByText('Missing check-out')).toBeOnTheScreen();
  expect(await screen.findByText('0/6')).toBeOnTheScreen();
});

test('"Getting started" goes at the first check-in when only inviting parents remains', async () => {
  const device = await createTestDevice('childminder');
  const { records, setting, guardian } = device.server;
  records.put('setting', { id: setting.id, bankAccountNumber: '12345678' });
  records.put('guardian', { id: guardian.id, inviteStatus: 'none' });
  renderApp(device);
  await screen.findByText('Invite their parents');

  await pressButton(/^Check in Amara/);
  await pressButton('Check in at 09:00');

  await waitFor(() => expect(screen.queryByText('Getting started')).not.toBeOnTheScreen());
});

test('"Needs you" shows a fifth item in place of "Show 1 more"', async () => {
  const device = await createTestDevice('childminder');
  for (const date of ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08']) {
    device.server.records.put('attendance', buildAttendance(device.server.child, { date, start: '08:00' }));
  }

  renderApp(device);

  expect(await screen.findAllByText('Missing check-out')).toHaveLength(5);
});
