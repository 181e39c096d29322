import type { Booking } from '@eightcount/contracts/bookings';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { useParticipants } from '../../data/participants';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import type { Action } from '../../ui/Action';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ScreenBody } from '../../ui/Screen';
import { Column, EqualColumns, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { LessonPage } from './LessonPage';
import { useIsLandscape } from './windowLayout';

interface StatusPageProps {
  booking: Booking;
  icons: LucideIcon[];
  title: string;
  message: string;
  action: Action;
  children?: ReactNode;
}

const ARTWORK_SIZE = 96;
const RING_WIDTH = 4;

/** Says why there is no call, with one action and a way to message the other party. */
export function StatusPage({ booking, icons, title, message, action, children }: StatusPageProps): ReactNode {
  const navigation = useStackNavigation();
  const colors = useColors();
  const { role, otherFirstName } = useParticipants(booking);
  const { dancerId, instructorId } = booking;
  const ButtonGroup = useIsLandscape() ? EqualColumns : Column;
  useAnnouncement(title);

  const footer = (
    <BottomBar>
      <ButtonGroup>
        <Button {...action} />
        <Button
          label={`Message ${otherFirstName}`}
          variant="text"
          onPress={() => navigation.replace('Conversation', { dancerId, instructorId })}
        />
      </ButtonGroup>
    </BottomBar>
  );
  return (
    <LessonPage>
      <ScreenBody footer={footer}>
        <Row style={styles.artwork}>
          <Avatar user={booking[role]} size={ARTWORK_SIZE} />
          {icons.map((icon, index) => (
            <View
              key={index}
              style={[
                styles.iconCircle,
                { backgroundColor: colors.surfaceVariant, borderColor: colors.background },
              ]}
            >
              <Icon icon={icon} size={38} color="primary" />
            </View>
          ))}
        </Row>
        <Column gap={10}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
        {children}
      </ScreenBody>
    </LessonPage>
  );
}

const styles = StyleSheet.create({
  artwork: { marginTop: 16, marginBottom: 8 },
  iconCircle: {
    width: ARTWORK_SIZE + 2 * RING_WIDTH,
    height: ARTWORK_SIZE + 2 * RING_WIDTH,
    marginLeft: -12,
    borderWidth: RING_WIDTH,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
