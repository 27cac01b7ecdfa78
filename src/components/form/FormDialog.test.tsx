import { zodResolver } from '@hookform/resolvers/zod';
import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { UserFacingError } from '@/domain/UserFacingError';
import { dateSchema } from '@/domain/validation/fieldSchemas';

import { Button } from '../Button';
import { UiProvider } from '../UiProvider';
import { DateField } from './DateField';
import { FormDialog } from './FormDialog';

const schema = z.object({ date: dateSchema });

function DateDialog(props: { onSubmit: () => Promise<unknown>; onClose: () => void }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { date: '' } });
  return (
    <FormDialog title="Visit" form={form} {...props}>
      <DateField control={form.control} name="date" label="Date" />
    </FormDialog>
  );
}

async function renderDialogWithText(text: string) {
  const handlers = { onSubmit: jest.fn().mockResolvedValue(undefined), onClose: jest.fn() };
  render(
    <UiProvider>
      <Button label="Behind the dialog" onPress={jest.fn()} />
      <DateDialog {...handlers} />
    </UiProvider>,
  );
  await userEvent.paste(await screen.findByLabelText('Date'), text);
  return handlers;
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('submits the parsed values', async () => {
  const { onSubmit } = await renderDialogWithText('4/1/27');

  await pressButton('Save');

  expect(onSubmit.mock.calls[0][0]).toEqual({ date: '2027-01-04' });
});

test('keeps invalid text and shows its error', async () => {
  await renderDialogWithText('31/2/27');

  await pressButton('Save');

  expect(screen.getByText('Enter a date, such as 4 Jan 2027.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Date')).toHaveDisplayValue('31/2/27');
});

test('shows the error of a rejected submit', async () => {
  const { onSubmit } = await renderDialogWithText('4/1/27');
  onSubmit.mockRejectedValue(new UserFacingError('The disk is full.'));

  await pressButton('Save');

  expect(screen.getByText('The disk is full.')).toBeOnTheScreen();
});

test('hides the app and the form while the discard confirmation is open', async () => {
  await renderDialogWithText('4/1/27');

  await pressButton('Cancel');

  const buttonLabels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
  expect(buttonLabels).toEqual(['Keep editing', 'Discard changes']);
});

test('restores the typed value when the discard is cancelled', async () => {
  await renderDialogWithText('4/1/27');
  await pressButton('Cancel');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Date')).toHaveDisplayValue('4 Jan 2027');
});

test('closes when the discard is confirmed', async () => {
  const { onClose } = await renderDialogWithText('4/1/27');
  await pressButton('Cancel');

  await pressButton('Discard changes');

  expect(onClose).toHaveBeenCalledTimes(1);
});
