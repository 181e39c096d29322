import type { PublicUser } from '@eightcount/contracts/users';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlockSheet } from '../../components/BlockSheet';
import { CoverArtwork } from '../../components/Cover';
import { PagedList } from '../../components/PagedList';
import { useSearchText } from '../../components/useSearchText';
import { useToday } from '../../data/clock';
import { useIsOnline } from '../../data/connectivity';
import { useConversations } from '../../data/conversations';
import { useIsReconnecting } from '../../data/reconnection';
import { useActiveRole } from '../../data/session';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Divider } from '../../ui/Divider';
import { EmptyState, IconArtwork } from '../../ui/EmptyState';
import { LargeHeader } from '../../ui/Headings';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { ListSkeleton } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { SCREEN_PADDING } from '../../ui/theme/metrics';
import { ConnectionBar } from './ConnectionBar';
import { CONVERSATION_ROW_HEIGHT, ConversationRow } from './ConversationRow';

function NoConversations({ query }: { query: string }): ReactNode {
  const navigation = useStackNavigation();
  const isDancer = useActiveRole() === 'dancer';
  if (query !== '') {
    return (
      <EmptyState
        artwork={<IconArtwork icon={SearchX} />}
        title="Nobody by that name"
        message="Check the spelling, or try a first name."
      />
    );
  }

  const browseAction = {
    label: 'Browse classes',
    onPress: () => navigation.navigate('Tabs', { screen: 'Browse' }),
  };
  return (
    <EmptyState
      artwork={<CoverArtwork styleId="bachata" />}
      title="No messages yet"
      message={
        isDancer
          ? 'Have a question before you book? Tap Message on an instructor’s page.'
          : 'Dancers’ questions about your classes arrive here.'
      }
      action={isDancer ? browseAction : undefined}
    />
  );
}

export function MessagesScreen(): ReactNode {
  const { searchText, setSearchText, query } = useSearchText();
  const [userToBlock, setUserToBlock] = useState<PublicUser>();
  const conversations = useConversations(query);
  const today = useToday();
  const isOnline = useIsOnline();
  const isReconnecting = useIsReconnecting();

  return (
    <Screen header={<LargeHeader title="Messages" />}>
      <Column gap={12}>
        <View style={styles.search}>
          <SearchField placeholder="Search by name" value={searchText} onChangeText={setSearchText} />
        </View>
        {isOnline && isReconnecting && <ConnectionBar />}
      </Column>
      <PagedList
        query={conversations}
        estimatedItemSize={CONVERSATION_ROW_HEIGHT}
        extraData={today}
        skeleton={<ListSkeleton imageSize={56} />}
        // An empty placeholder belongs to the previous search.
        emptyState={conversations.isPlaceholderData ? <View /> : <NoConversations query={query} />}
        offlineDetail="Messages send when you’re back online."
        renderItem={(conversation, previousConversation) => (
          <>
            {previousConversation && <Divider />}
            <ConversationRow conversation={conversation} today={today} onBlock={setUserToBlock} />
          </>
        )}
      />
      {userToBlock && <BlockSheet user={userToBlock} onClose={() => setUserToBlock(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingTop: 4, paddingHorizontal: SCREEN_PADDING } });
