import type { AvailabilityRule } from '@eightcount/domain/slots';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../data/locale';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { Touchable } from '../../ui/Touchable';
import { formatTimeRange, getWeekdayName } from './availabilityLabels';
import { suggestTimeRange } from './timeRanges';

interface WeekdayRowProps {
  weekday: number;
  /** The rules of `weekday`, earliest first. */
  rules: AvailabilityRule[];
  /** Receives one of `rules`, or a new rule. */
  onEditRule: (rule: AvailabilityRule) => void;
}

export function WeekdayRow({ weekday, rules, onEditRule }: WeekdayRowProps): ReactNode {
  const colors = useColors();
  const { uses24HourClock } = useLocale();
  const weekdayName = getWeekdayName(weekday);
  const hasRules = rules.length > 0;
  return (
    <Row style={styles.row}>
      <Text
        variant={hasRules ? 'bodyStrong' : 'body'}
        color={hasRules ? 'textPrimary' : 'textSecondary'}
        style={styles.weekday}
      >
        {weekdayName.slice(0, 3)}
      </Text>
      <Row flex={1} gap={6} isWrapping style={styles.rules}>
        {!hasRules && <SecondaryText>Not teaching</SecondaryText>}
        {rules.map((rule) => (
          <Touchable
            key={rule.startLocal}
            aria-label={`${weekdayName} ${formatTimeRange(rule, uses24HourClock)}`}
            hitSlop={3}
            onPress={() => onEditRule(rule)}
            style={[styles.rule, { backgroundColor: colors.primaryContainer }]}
          >
            <Text variant="label" color="onPrimaryContainer">
              {formatTimeRange(rule, uses24HourClock)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <IconButton
        icon={Plus}
        label={`Add hours on ${weekdayName}`}
        onPress={() => onEditRule({ weekday, ...suggestTimeRange(rules.at(-1)) })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, marginRight: -11 },
  weekday: { minWidth: 50, paddingRight: 8 },
  rules: { paddingVertical: 9 },
  rule: {
    minHeight: 38,
    maxWidth: '100%',
    paddingHorizontal: 15,
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
