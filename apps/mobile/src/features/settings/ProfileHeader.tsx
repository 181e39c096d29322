import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { useLessonSummary } from '../../data/account';
import { useActiveRole, useUser } from '../../data/session';
import { formatCount } from '../../format/counts';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';

export function ProfileHeader(): ReactNode {
  const navigation = useStackNavigation();
  const user = useUser();
  const summary = useLessonSummary(useActiveRole()).data;
  return (
    <Row gap={16}>
      <Avatar user={user} size={useIsNarrowScreen() ? 48 : 72} />
      <Column flex={1} gap={2}>
        <Text variant="title" numberOfLines={2}>
          {user.displayName}
        </Text>
        {summary && (
          <SecondaryText>
            {summary.lessonCount > 0
              ? `${formatCount(summary.lessonCount, 'lesson')} · ${formatCount(summary.styleCount, 'style')}`
              : 'No lessons yet'}
          </SecondaryText>
        )}
      </Column>
      <Button label="Edit" variant="outlined" isCompact onPress={() => navigation.navigate('EditProfile')} />
    </Row>
  );
}
