import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Cover } from '../../components/Cover';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';

export const CALENDAR_ARTWORK_HEIGHT = 164;

const DAYS = [
  { label: 'Mon', lesson: { styleId: 'salsa', marginTop: 10 } },
  { label: 'Tue' },
  { label: 'Wed', lesson: { styleId: 'hip-hop', marginTop: 62 } },
  { label: 'Thu', lesson: { styleId: 'ballet', marginTop: 20 } },
  { label: 'Fri', lesson: { styleId: 'afrobeats', marginTop: 52 } },
];

/** A week of a calendar, with class covers as its events. */
export function CalendarArtwork(): ReactNode {
  const colors = useColors();
  return (
    <Row aria-hidden align="stretch" style={[styles.week, { backgroundColor: colors.surfaceVariant }]}>
      {DAYS.map(({ label, lesson }, index) => (
        <Column
          key={label}
          flex={1}
          style={[styles.day, index > 0 && styles.divided, { borderColor: colors.border }]}
        >
          <Text variant="caption" color="textSecondary" align="center" allowFontScaling={false}>
            {label}
          </Text>
          {lesson && (
            <Cover styleId={lesson.styleId} style={[styles.lesson, { marginTop: lesson.marginTop }]} />
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: {
    minHeight: CALENDAR_ARTWORK_HEIGHT,
    paddingVertical: 14,
    paddingHorizontal: 6,
    borderRadius: RADII.large,
  },
  day: { paddingHorizontal: 5 },
  divided: { borderLeftWidth: 1 },
  lesson: { aspectRatio: 1, borderRadius: RADII.medium },
});
