import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { BottomSheet } from './BottomSheet';
import { DividedList } from './DividedList';
import { ListRow } from './ListRow';

export interface MenuItem {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  /** Closes the menu, or replaces it with another sheet. */
  onPress: () => void;
}

export function MenuSheet({
  title,
  items,
  onClose,
}: {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}): ReactNode {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <DividedList>
        {items.map(({ isDestructive, ...item }) => (
          <ListRow key={item.label} {...item} variant={isDestructive ? 'destructive' : 'action'} />
        ))}
      </DividedList>
    </BottomSheet>
  );
}
