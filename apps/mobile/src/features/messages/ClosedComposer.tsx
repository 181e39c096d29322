import type { Conversation } from '@eightcount/contracts/messaging';
import { getFirstName } from '@eightcount/domain/names';
import type { ReactNode } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useUnblockUser } from '../../data/blocks';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { SecondaryText, Text } from '../../ui/Text';
import { useSubmit } from '../../ui/useSubmit';

/** Replaces the composer when the other member is blocked or deleted. */
export function ClosedComposer({ otherMember }: Pick<Conversation, 'otherMember'>): ReactNode {
  const { mutateAsync: unblockUser } = useUnblockUser();
  const { submit, isPending, error } = useSubmit(() => unblockUser(otherMember.id));

  if (otherMember.isDeleted) {
    return (
      <BottomBar>
        <SecondaryText align="center">This account was deleted, so you can’t reply.</SecondaryText>
      </BottomBar>
    );
  }

  const summary = (
    <>
      <Text variant="bodyStrong" numberOfLines={1}>
        You blocked {getFirstName(otherMember.displayName)}
      </Text>
      <SecondaryText>No messages or new requests</SecondaryText>
    </>
  );
  return (
    <BottomBar notice={<ErrorNotice error={error} />} summary={summary}>
      <Button label="Unblock" variant="outlined" isCompact isLoading={isPending} onPress={submit} />
    </BottomBar>
  );
}
