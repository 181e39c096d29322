import type { Conversation } from '@eightcount/contracts/messaging';
import type { PublicUser } from '@eightcount/contracts/users';
import type { LocalDate } from '@eightcount/domain/localDates';
import { replaceEqualDeep } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { useLocale } from '../../data/locale';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { CountBadge } from '../../ui/CountBadge';
import { Column, Row } from '../../ui/Stack';
import { SwipeRow } from '../../ui/SwipeRow';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { formatLastMessageTime, formatLessonSummary } from './messageLabels';
import { MessagePreview } from './MessagePreview';

interface ConversationRowProps {
  conversation: Conversation;
  today: LocalDate;
  onBlock: (user: PublicUser) => void;
}

export const CONVERSATION_ROW_HEIGHT = 94;

/** A refetch gives each conversation whose index changed a new object, even if its fields are the same. */
function arePropsEqual(previousProps: ConversationRowProps, props: ConversationRowProps): boolean {
  return replaceEqualDeep(previousProps, props) === previousProps;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  today,
  onBlock,
}: ConversationRowProps): ReactNode {
  const navigation = useStackNavigation();
  const locale = useLocale();
  const { id, otherMember, lastMessageAt, unreadCount } = conversation;
  const isUnread = unreadCount > 0;

  const row = (
    <Touchable
      accessibilityHint={isUnread ? `${unreadCount} unread` : undefined}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.row}
    >
      <Avatar user={otherMember} size={56} />
      <Column flex={1} gap={2}>
        <Row gap={8}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {otherMember.displayName}
          </Text>
          <Text
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'primary' : 'textSecondary'}
          >
            {lastMessageAt && formatLastMessageTime(new Date(lastMessageAt), today, locale)}
          </Text>
        </Row>
        <Row gap={8}>
          <Text
            variant={isUnread ? 'label' : 'bodySmall'}
            color={isUnread ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
            style={styles.fill}
          >
            <MessagePreview conversation={conversation} />
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatLessonSummary(conversation, locale.timeZone)}
        </Text>
      </Column>
    </Touchable>
  );
  if (otherMember.isBlocked || otherMember.isDeleted) return row;
  return (
    <SwipeRow action={{ icon: Ban, label: 'Block', onPress: () => onBlock(otherMember) }}>{row}</SwipeRow>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  row: {
    minHeight: CONVERSATION_ROW_HEIGHT,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  fill: { flex: 1 },
});
