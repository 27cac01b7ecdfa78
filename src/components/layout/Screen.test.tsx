import { act, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions } from 'react-native';

import { Button } from '../Button';
import { UiProvider } from '../UiProvider';
import { Screen } from './Screen';

const LANDSCAPE = { width: 1180, height: 820, scale: 2, fontScale: 1 };
const PORTRAIT = { ...LANDSCAPE, width: 820, height: 1180 };

function PressCounter({ name }: { name: string }) {
  const [pressCount, setPressCount] = useState(0);
  return <Button label={`${name} ${pressCount}`} onPress={() => setPressCount(pressCount + 1)} />;
}

test.each(['content', 'side panel', 'footer'])('keeps the state of the %s on rotation', async (name) => {
  Dimensions.set({ window: LANDSCAPE });
  render(
    <Screen sidePanel={<PressCounter name="side panel" />} footer={<PressCounter name="footer" />}>
      <PressCounter name="content" />
    </Screen>,
    { wrapper: UiProvider },
  );
  await userEvent.press(await screen.findByRole('button', { name: `${name} 0` }));

  act(() => Dimensions.set({ window: PORTRAIT }));

  expect(screen.getByRole('button', { name: `${name} 1` })).toBeOnTheScreen();
});

test('keeps the state of the content when a side panel appears', async () => {
  const content = <PressCounter name="content" />;
  render(<Screen sidePanel={undefined}>{content}</Screen>, { wrapper: UiProvider });
  await userEvent.press(await screen.findByRole('button', { name: 'content 0' }));

  screen.rerender(<Screen sidePanel={<PressCounter name="side panel" />}>{content}</Screen>);

  expect(screen.getByRole('button', { name: 'content 1' })).toBeOnTheScreen();
});
