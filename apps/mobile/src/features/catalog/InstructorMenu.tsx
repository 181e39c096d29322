import type { PublicUser } from '@eightcount/contracts/users';
import { getFirstName } from '@eightcount/domain/names';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { BlockSheet, UnblockSheet } from '../../components/BlockSheet';
import { ReportSheet } from '../../components/ReportSheet';
import { useBlockedUsers } from '../../data/blocks';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';

export function InstructorMenu({ instructor }: { instructor: PublicUser }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block' | 'unblock'>();
  const isBlocked = useBlockedUsers().data?.some((user) => user.id === instructor.id);
  const closeSheet = (): void => setOpenSheet(undefined);
  const firstName = getFirstName(instructor.displayName);
  const items: MenuItem[] = [
    { icon: Flag, label: 'Report profile', onPress: () => setOpenSheet('report') },
    isBlocked
      ? { icon: Ban, label: `Unblock ${firstName}`, onPress: () => setOpenSheet('unblock') }
      : { icon: Ban, label: `Block ${firstName}`, isDestructive: true, onPress: () => setOpenSheet('block') },
  ];
  return (
    <>
      <IconButton icon={Ellipsis} label="More options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet title={instructor.displayName} items={items} onClose={closeSheet} />
      )}
      {openSheet === 'report' && (
        <ReportSheet subject={{ type: 'profile', id: instructor.id }} onClose={closeSheet} />
      )}
      {openSheet === 'block' && <BlockSheet user={instructor} onClose={closeSheet} />}
      {openSheet === 'unblock' && <UnblockSheet user={instructor} onClose={closeSheet} />}
    </>
  );
}
