import { formatCity, formatShortDate, formatTime } from '@eightcount/domain/timeLabels';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../data/locale';
import { getDayDifference } from '../format/zoneDifferences';
import { Column, EqualColumns, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { SecondaryText, Text } from '../ui/Text';
import { useColors } from '../ui/theme/useColors';
import { useIsLargeText } from '../ui/useIsLargeText';
import { useIsNarrowScreen } from '../ui/useIsNarrowScreen';

interface Zone {
  timeZone: string;
  /** Precedes the city: `Your time`, `Tom’s time`. */
  label?: string;
}

function ZoneTime({
  instant,
  zone,
  dayDifference = 0,
}: {
  instant: Date;
  zone: Zone;
  dayDifference?: number;
}): ReactNode {
  const { uses24HourClock } = useLocale();
  const isNarrowScreen = useIsNarrowScreen();
  const { timeZone, label } = zone;
  const names = label ? [label, formatCity(timeZone)] : [formatCity(timeZone)];
  return (
    <>
      <SecondaryText numberOfLines={1} style={styles.zone}>
        {isNarrowScreen ? names[0] : names.join(' · ')}
      </SecondaryText>
      <Text variant={isNarrowScreen ? 'title' : 'headline'}>
        {formatTime(instant, { timeZone, uses24HourClock })}
      </Text>
      <Row isWrapping style={styles.dateLine}>
        <Text variant="label" style={styles.date}>
          {formatShortDate(toLocalDateTime(instant, timeZone).date)}
        </Text>
        {dayDifference !== 0 && <Tag label={dayDifference > 0 ? 'Next day' : 'Day before'} tone="warning" />}
      </Row>
    </>
  );
}

/** One instant in the instructor's zone and in the dancer's. */
export function DualTime({
  instant,
  instructorZone,
  dancerZone,
}: {
  instant: Date;
  instructorZone: Zone;
  dancerZone: Zone;
}): ReactNode {
  const borderColor = useColors().border;
  const isLargeText = useIsLargeText();
  return (
    <Column style={[styles.container, { borderColor }]}>
      <EqualColumns gap={0}>
        <ZoneTime instant={instant} zone={instructorZone} />
        <Column style={!isLargeText && [styles.secondColumn, { borderColor }]}>
          <ZoneTime
            instant={instant}
            zone={dancerZone}
            dayDifference={getDayDifference(instant, dancerZone.timeZone, instructorZone.timeZone)}
          />
        </Column>
      </EqualColumns>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 16, borderTopWidth: 1, borderBottomWidth: 1 },
  secondColumn: { marginLeft: -8, paddingLeft: 20, borderLeftWidth: 1 },
  zone: { marginRight: 12 },
  dateLine: { columnGap: 8 },
  date: { paddingVertical: 3 },
});
