import type { Booking } from '@eightcount/contracts/bookings';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { hasRemotePicture, type CallState, type CallStatus } from '../../call/call';
import { Avatar } from '../../components/Avatar';
import { NoShowNotice } from '../../components/NoShowNotice';
import { useParticipants } from '../../data/participants';
import { Column } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/useColors';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useIsCompact, useIsLandscape } from './windowLayout';

function getStatusText(status: CallStatus, name: string): { title: string; message: string } {
  switch (status) {
    case 'connecting':
      return { title: 'Connecting', message: 'This takes a few seconds.' };
    case 'waiting':
      return { title: `Waiting for ${name}`, message: 'You’re in the room. Warm up while you wait.' };
    case 'reconnecting':
      return { title: 'Reconnecting', message: 'Stay here. The lesson picks up by itself.' };
    case 'peer_left':
      return { title: `${name} left`, message: 'The room stays open until the lesson ends.' };
    case 'connected':
      return { title: `${name}’s camera is off`, message: 'You’re still connected.' };
  }
}

/** Says why the other party's picture is missing. Renders nothing while it shows. */
export function CallStatusView({ booking, call }: { booking: Booking; call: CallState }): ReactNode {
  const colors = useColors();
  const { otherParty, otherFirstName } = useParticipants(booking);
  const isCompact = useIsCompact();
  const isLandscape = useIsLandscape();
  const { status } = call;
  const { title, message } = getStatusText(status, otherFirstName);
  const hasPicture = hasRemotePicture(call);
  useAnnouncement(hasPicture ? 'Connected' : title);
  if (hasPicture) return null;

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Column gap={16} align="center">
        {!isCompact && !isLandscape && <Avatar user={otherParty} size={96} />}
        {(status === 'connecting' || status === 'reconnecting') && (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )}
      </Column>
      <Column gap={4}>
        <Text
          role="heading"
          variant={isCompact ? 'title' : 'headline'}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        <SecondaryText align="center">{message}</SecondaryText>
      </Column>
      {(status === 'waiting' || status === 'peer_left') && <NoShowNotice booking={booking} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: 12, justifyContent: 'center' } });
