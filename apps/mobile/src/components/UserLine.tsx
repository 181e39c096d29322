import type { PublicUser } from '@eightcount/contracts/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Avatar } from './Avatar';

/** A small avatar and a name, followed by an optional detail. */
export function UserLine({ user, detail }: { user: PublicUser; detail?: string }): ReactNode {
  return (
    <Row gap={8} style={styles.shrinking}>
      <Avatar user={user} size={24} />
      <Text
        variant="bodySmall"
        color={detail ? 'textSecondary' : 'textPrimary'}
        numberOfLines={detail ? 2 : 1}
        style={styles.shrinking}
      >
        {detail ? `${user.displayName} · ${detail}` : user.displayName}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
