import { useEffect } from 'react';
import { create } from 'zustand';

import { colors, type Tone } from '@/styles/tokens';

import { Button } from '../Button';
import { DividedList } from '../DividedList';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Dialog } from './Dialog';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  tone?: Tone;
  isDestructive?: boolean;
}

interface ActionMenu {
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
}

const useActionMenuStore = create<{ menu: ActionMenu | null }>(() => ({ menu: null }));

/** Opens a menu that closes before it calls the selected action's `onPress`. */
export function showActionMenu(menu: ActionMenu) {
  useActionMenuStore.setState({ menu });
}

function closeMenu() {
  useActionMenuStore.setState({ menu: null });
}

export function ActionMenuHost() {
  const menu = useActionMenuStore((state) => state.menu);
  // A menu must not outlive the session that opened it.
  useEffect(() => closeMenu, []);

  if (!menu) {
    return null;
  }
  return (
    <Dialog
      title={menu.title}
      subtitle={menu.subtitle}
      onClose={closeMenu}
      footer={<Button label="Close" variant="soft" onPress={closeMenu} />}
    >
      <DividedList>
        {menu.actions.map(({ label, icon, onPress, description, tone = 'teal', isDestructive }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            titleColor={isDestructive ? colors.danger : undefined}
            leading={<IconTile icon={icon} tone={isDestructive ? 'red' : tone} />}
            trailing={null}
            onPress={() => {
              closeMenu();
              onPress();
            }}
          />
        ))}
      </DividedList>
    </Dialog>
  );
}
