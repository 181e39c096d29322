import type { Booking } from '@eightcount/contracts/bookings';
import { getFirstName } from '@eightcount/domain/names';
import { formatShortDate } from '@eightcount/domain/timeLabels';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Cover } from '../../components/Cover';
import { useLocale } from '../../data/locale';
import { Column } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';

export function ReviewHeading({ booking }: { booking: Booking }): ReactNode {
  const colors = useColors();
  const isNarrowScreen = useIsNarrowScreen();
  const coverWidth = isNarrowScreen ? 168 : 240;
  const { date } = toLocalDateTime(new Date(booking.startUtc), useLocale().timeZone);
  return (
    <Column gap={8}>
      <View style={styles.artwork}>
        <Cover
          styleId={booking.styleId}
          coverUrl={booking.coverUrl}
          style={[styles.cover, { width: coverWidth }]}
        />
        <View style={[styles.avatar, { backgroundColor: colors.background }]}>
          <Avatar user={booking.instructor} size={52} />
        </View>
      </View>
      <Text role="heading" variant={isNarrowScreen ? 'title' : 'headline'} align="center">
        How was your lesson{'\n'}with {getFirstName(booking.instructor.displayName)}?
      </Text>
      <SecondaryText align="center">
        {booking.classTitle} · {formatShortDate(date)}
      </SecondaryText>
    </Column>
  );
}

const styles = StyleSheet.create({
  artwork: { alignSelf: 'center', marginBottom: 20 },
  cover: { aspectRatio: 3 / 2 },
  avatar: { position: 'absolute', right: -20, bottom: -12, padding: 4, borderRadius: RADII.full },
});
