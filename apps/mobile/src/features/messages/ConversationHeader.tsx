import type { Conversation } from '@eightcount/contracts/messaging';
import { getFirstName } from '@eightcount/domain/names';
import { formatCity, formatTime } from '@eightcount/domain/timeLabels';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { UserMenu } from '../../components/UserMenu';
import { useNow } from '../../data/clock';
import { useLocale } from '../../data/locale';
import { AppBar } from '../../ui/AppBar';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function LocalTime({ timeZone }: { timeZone: string }): ReactNode {
  const time = formatTime(useNow(), { ...useLocale(), timeZone });
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1}>
      {time} in {formatCity(timeZone)}
    </Text>
  );
}

export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { otherMember, instructorId } = conversation;
  const menu = (
    <UserMenu
      user={otherMember}
      isBlocked={otherMember.isBlocked}
      reportLabel={`Report ${getFirstName(otherMember.displayName)}`}
      hasProfileLink={otherMember.id === instructorId}
    />
  );
  return (
    <AppBar actions={!otherMember.isDeleted && menu}>
      <Row gap={10} style={styles.member}>
        <Avatar user={otherMember} size={40} />
        <Column flex={1}>
          <Text role="heading" variant="bodyStrong" numberOfLines={1}>
            {otherMember.displayName}
          </Text>
          {!otherMember.isDeleted && <LocalTime timeZone={otherMember.timeZone} />}
        </Column>
      </Row>
    </AppBar>
  );
}

const styles = StyleSheet.create({ member: { paddingVertical: 8 } });
