import { render, screen, userEvent } from '@testing-library/react-native';

import { UiProvider } from '@/components/UiProvider';

import { BottomTabBar } from './BottomTabBar';
import type { TabItem } from './tabs';

const SECONDARY_LABELS = ['Planner', 'Settings'];
const FIVE_LABELS = ['Today', 'Children', 'Messages', 'Invoices', 'Settings'];
const SIX_LABELS = [...FIVE_LABELS, 'Planner'];

function renderBar(labels: string[]) {
  const onSelect = jest.fn();
  const items = labels.map<TabItem>((label) => ({
    label,
    icon: 'home',
    isSecondary: SECONDARY_LABELS.includes(label),
    isSelected: false,
    onPress: () => onSelect(label),
  }));
  render(<BottomTabBar items={items} />, { wrapper: UiProvider });
  return onSelect;
}

async function listTabLabels(): Promise<string[]> {
  const tabs = await screen.findAllByRole('tab');
  return tabs.map((tab) => tab.props.accessibilityLabel);
}

test('shows all of five tabs', async () => {
  renderBar(FIVE_LABELS);

  expect(await listTabLabels()).toEqual(FIVE_LABELS);
});

test('replaces the secondary tabs with More when there are six', async () => {
  renderBar(SIX_LABELS);

  expect(await listTabLabels()).toEqual(['Today', 'Children', 'Messages', 'Invoices', 'More']);
});

test('selects a secondary tab from the More menu', async () => {
  const onSelect = renderBar(SIX_LABELS);

  await userEvent.press(await screen.findByRole('tab', { name: 'More' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Planner' }));

  expect(onSelect.mock.calls).toEqual([['Planner']]);
});
