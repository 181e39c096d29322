import type { Conversation } from '@eightcount/contracts/messaging';
import { getFirstName } from '@eightcount/domain/names';
import Ban from 'lucide-react-native/icons/ban';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { BlockSheet } from '../../components/BlockSheet';
import { ReportSheet } from '../../components/ReportSheet';
import { useStackNavigation } from '../../navigation/params';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet } from '../../ui/MenuSheet';

/** The "…" button of a thread, with the sheets that it opens. */
export function ConversationMenu({ conversation }: { conversation: Conversation }): ReactNode {
  const navigation = useStackNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block'>();
  const { otherMember, instructorId } = conversation;
  const firstName = getFirstName(otherMember.displayName);
  const closeSheet = (): void => setOpenSheet(undefined);

  function openInstructorPage(): void {
    closeSheet();
    navigation.navigate('Instructor', { instructorId });
  }

  const items = [
    otherMember.id === instructorId && {
      icon: CircleUserRound,
      label: 'View profile',
      onPress: openInstructorPage,
    },
    { icon: Flag, label: `Report ${firstName}`, onPress: () => setOpenSheet('report') },
    !otherMember.isBlocked && {
      icon: Ban,
      label: `Block ${firstName}`,
      isDestructive: true,
      onPress: () => setOpenSheet('block'),
    },
  ].filter((item) => item !== false);

  return (
    <>
      <IconButton icon={Ellipsis} label="More options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet title={otherMember.displayName} items={items} onClose={closeSheet} />
      )}
      {openSheet === 'report' && (
        <ReportSheet subject={{ type: 'profile', id: otherMember.id }} onClose={closeSheet} />
      )}
      {openSheet === 'block' && <BlockSheet user={otherMember} onClose={closeSheet} />}
    </>
  );
}
