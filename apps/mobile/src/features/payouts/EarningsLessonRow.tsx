import type { LessonEarnings } from '@eightcount/contracts/earnings';
import { formatMoney } from '@eightcount/domain/money';
import { formatShortDate } from '@eightcount/domain/timeLabels';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../data/locale';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { Touchable } from '../../ui/Touchable';

const STATE_BY_STATUS: Record<LessonEarnings['status'], { label: string; color: ColorName }> = {
  confirmed: { label: 'Pending', color: 'warning' },
  completed: { label: 'Earned', color: 'success' },
  cancelled: { label: 'Cancelled late', color: 'success' },
};

export const EarningsLessonRow = memo(function EarningsLessonRow({
  lesson,
}: {
  lesson: LessonEarnings;
}): ReactNode {
  const navigation = useStackNavigation();
  const { date } = toLocalDateTime(new Date(lesson.startUtc), useLocale().timeZone);
  const { label, color } = STATE_BY_STATUS[lesson.status];
  const { bookingId, currency } = lesson;
  return (
    <>
      <Touchable onPress={() => navigation.navigate('Booking', { bookingId })} style={styles.row}>
        <Row gap={12}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {lesson.dancerName}
          </Text>
          <Text variant="bodyStrong">{formatMoney(lesson.earningsMinor, currency)}</Text>
        </Row>
        <SecondaryText numberOfLines={1}>
          {formatShortDate(date)} · {lesson.classTitle}
        </SecondaryText>
        <Row gap={12}>
          <SecondaryText style={styles.fill}>
            {formatMoney(lesson.priceMinor, currency)} − {formatMoney(lesson.feeMinor, currency)} fee
          </SecondaryText>
          <Text variant="captionStrong" color={color}>
            {label}
          </Text>
        </Row>
      </Touchable>
      <Divider />
    </>
  );
});

const styles = StyleSheet.create({ row: { gap: 2, paddingVertical: 12 }, fill: { flex: 1 } });
