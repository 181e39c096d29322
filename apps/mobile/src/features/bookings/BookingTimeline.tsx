import type { Booking, BookingEvent } from '@eightcount/contracts/bookings';
import type { UseQueryResult } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionQueryView } from '../../components/SectionQueryView';
import { useNow } from '../../data/clock';
import { useLocale } from '../../data/locale';
import { useParticipants } from '../../data/participants';
import { formatDayMonthTime } from '../../format/dates';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { listNextSteps, listPastSteps, type TimelineStep } from './timelineSteps';

interface BookingTimelineProps {
  booking: Booking;
  eventsQuery: UseQueryResult<BookingEvent[]>;
}

function StepMarker({ state }: Pick<TimelineStep, 'state'>): ReactNode {
  const colors = useColors();
  const styleByState = {
    done: { backgroundColor: colors.inverseSurface },
    stopped: { backgroundColor: colors.errorContainer },
    current: { borderWidth: 2, borderColor: colors.primary },
    future: { borderWidth: 2, borderColor: colors.chartInactive },
  };
  return (
    <View style={[styles.marker, styleByState[state]]}>
      {state === 'done' && <Icon icon={Check} size={14} color="onInverseSurface" />}
      {state === 'stopped' && <Icon icon={X} size={14} color="error" />}
      {state === 'current' && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
    </View>
  );
}

function StepRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactNode {
  const colors = useColors();
  const locale = useLocale();
  const { state, title, detail, instant } = step;
  return (
    <Row role="listitem" accessible gap={12} align="stretch">
      <Column align="center">
        <StepMarker state={state} />
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </Column>
      <Column flex={1} style={!isLast && styles.stepGap}>
        <Row justify="space-between" isWrapping style={styles.titleLine}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          {instant && <SecondaryText>{formatDayMonthTime(instant, locale)}</SecondaryText>}
        </Row>
        {detail !== undefined && <SecondaryText>{detail}</SecondaryText>}
      </Column>
    </Row>
  );
}

export function BookingTimeline({ booking, eventsQuery }: BookingTimelineProps): ReactNode {
  const locale = useLocale();
  const participants = useParticipants(booking);
  const nextSteps = listNextSteps(booking, participants, useNow());
  return (
    <SectionQueryView query={eventsQuery} subject="this booking’s history" skeletonHeight={166}>
      {(events) => (
        <View role="list" aria-label="Timeline">
          {[...listPastSteps(booking, events, participants, locale), ...nextSteps].map(
            (step, index, steps) => (
              <StepRow key={step.id} step={step} isLast={index === steps.length - 1} />
            ),
          )}
        </View>
      )}
    </SectionQueryView>
  );
}

const styles = StyleSheet.create({
  marker: { width: 22, height: 22, borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 10, height: 10, borderRadius: RADII.full },
  connector: { flex: 1, width: 2 },
  stepGap: { paddingBottom: 20 },
  titleLine: { columnGap: 12 },
  title: { flexShrink: 1 },
});
