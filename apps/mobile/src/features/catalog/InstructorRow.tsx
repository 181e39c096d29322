import type { InstructorSummary } from '@eightcount/contracts/catalog';
import { getFirstName } from '@eightcount/domain/names';
import { formatCity } from '@eightcount/domain/timeLabels';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { useUser } from '../../data/session';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Divider } from '../../ui/Divider';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function InstructorRow({ instructor }: { instructor: InstructorSummary }): ReactNode {
  const navigation = useStackNavigation();
  const userId = useUser().id;
  const { id: instructorId, displayName, studioName, timeZone } = instructor;
  return (
    <Column gap={14}>
      <Divider />
      <Row gap={12}>
        <Column flex={1}>
          <Touchable onPress={() => navigation.navigate('Instructor', { instructorId })}>
            <Row gap={12}>
              <Avatar user={instructor} size={48} />
              <Column flex={1}>
                <Text variant="bodyStrong">{displayName}</Text>
                <SecondaryText>
                  {studioName && `${studioName} · `}
                  {formatCity(timeZone)}
                </SecondaryText>
              </Column>
            </Row>
          </Touchable>
        </Column>
        {userId !== instructorId && (
          <IconButton
            icon={MessageCircle}
            label={`Message ${getFirstName(displayName)}`}
            tone="neutral"
            onPress={() => navigation.navigate('Conversation', { dancerId: userId, instructorId })}
          />
        )}
      </Row>
      <Divider />
    </Column>
  );
}
