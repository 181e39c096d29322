import type { Conversation } from '@eightcount/contracts/messaging';
import { isTransientError } from '@eightcount/contracts/requestError';
import { getFirstName } from '@eightcount/domain/names';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useConversation } from '../../data/conversations';
import type { MessageDestination } from '../../data/outboxStore';
import { useIsReconnecting } from '../../data/reconnection';
import { usePrefetchThread } from '../../data/threads';
import type { ScreenProps, StackParams } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { useKeyboardOverlap } from '../../ui/BottomBar';
import { Divider } from '../../ui/Divider';
import { Screen } from '../../ui/Screen';
import { ClosedComposer } from './ClosedComposer';
import { Composer } from './Composer';
import { ConnectionBar } from './ConnectionBar';
import { ConversationHeader } from './ConversationHeader';
import { Thread } from './Thread';
import { UnloadedThread } from './UnloadedThread';

/** A pair of members is enough to queue a message, so a first one can be written offline. */
function findDestination(
  params: StackParams['Conversation'],
  conversation: Conversation | undefined,
): MessageDestination | undefined {
  if (conversation) {
    const { id: conversationId, dancerId, instructorId } = conversation;
    return { conversationId, dancerId, instructorId };
  }
  return 'conversationId' in params ? undefined : { ...params, conversationId: null };
}

export function ConversationScreen({ route: { params } }: ScreenProps<'Conversation'>): ReactNode {
  const query = useConversation(params);
  const isReconnecting = useIsReconnecting();
  const keyboardOverlap = useKeyboardOverlap();
  usePrefetchThread('conversationId' in params ? params.conversationId : undefined);

  const { data: conversation, error } = query;
  const otherMember = conversation?.otherMember;
  const destination = findDestination(params, conversation);
  const isClosed = otherMember && (otherMember.isBlocked || otherMember.isDeleted);
  const isRefused = !conversation && error !== null && !isTransientError(error);

  return (
    <Screen
      header={conversation ? <ConversationHeader conversation={conversation} /> : <AppBar title="Messages" />}
    >
      {isReconnecting ? <ConnectionBar /> : <Divider />}
      {conversation && !isReconnecting && <OfflineBanner detail="Messages send when you’re back online." />}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-keyboardOverlap} style={styles.fill}>
        {conversation ? (
          <Thread key={conversation.id} conversation={conversation} />
        ) : (
          <UnloadedThread query={query} pair={destination} />
        )}
        {isClosed && <ClosedComposer otherMember={otherMember} />}
        {destination && !isClosed && !isRefused && (
          <Composer
            destination={destination}
            placeholder={otherMember ? `Message ${getFirstName(otherMember.displayName)}` : 'Write a message'}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
