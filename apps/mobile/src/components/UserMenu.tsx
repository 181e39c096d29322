import type { PublicUser } from '@eightcount/contracts/users';
import { getFirstName } from '@eightcount/domain/names';
import Ban from 'lucide-react-native/icons/ban';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { IconButton } from '../ui/IconButton';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { BlockSheet, UnblockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

interface UserMenuProps {
  user: PublicUser;
  isBlocked: boolean;
  reportLabel: string;
  /** Adds an item that opens the user's instructor page. */
  hasProfileLink?: boolean;
}

/** The "…" button for another user, with the sheets that it opens. */
export function UserMenu({ user, isBlocked, reportLabel, hasProfileLink = false }: UserMenuProps): ReactNode {
  const navigation = useStackNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block' | 'unblock'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const firstName = getFirstName(user.displayName);

  function openInstructorPage(): void {
    closeSheet();
    navigation.navigate('Instructor', { instructorId: user.id });
  }

  const items: MenuItem[] = [
    ...(hasProfileLink
      ? [{ icon: CircleUserRound, label: 'View profile', onPress: openInstructorPage }]
      : []),
    { icon: Flag, label: reportLabel, onPress: () => setOpenSheet('report') },
    isBlocked
      ? { icon: Ban, label: `Unblock ${firstName}`, onPress: () => setOpenSheet('unblock') }
      : { icon: Ban, label: `Block ${firstName}`, isDestructive: true, onPress: () => setOpenSheet('block') },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="More options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && <MenuSheet title={user.displayName} items={items} onClose={closeSheet} />}
      {openSheet === 'report' && (
        <ReportSheet subject={{ type: 'profile', id: user.id }} onClose={closeSheet} />
      )}
      {openSheet === 'block' && <BlockSheet user={user} onClose={closeSheet} />}
      {openSheet === 'unblock' && <UnblockSheet user={user} onClose={closeSheet} />}
    </>
  );
}
