import type { PublicUser } from '@eightcount/contracts/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useUnblockUser } from '../../data/blocks';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useSubmit } from '../../ui/useSubmit';

export function BlockedUserRow({ user }: { user: PublicUser }): ReactNode {
  const unblockUser = useUnblockUser();
  const { submit, isPending, error } = useSubmit(() => unblockUser.mutateAsync(user.id));
  return (
    <Column gap={8} style={styles.row}>
      <Row gap={12}>
        <Avatar user={user} size={44} />
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {user.displayName}
        </Text>
        <Button label="Unblock" variant="outlined" isCompact isLoading={isPending} onPress={submit} />
      </Row>
      <ErrorNotice error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: 16 }, name: { flex: 1 } });
