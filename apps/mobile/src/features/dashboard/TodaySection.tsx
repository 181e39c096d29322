import type { Booking } from '@eightcount/contracts/bookings';
import { getFirstName } from '@eightcount/domain/names';
import { formatCity, formatDateTime, formatShortDate } from '@eightcount/domain/timeLabels';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { SectionQueryView } from '../../components/SectionQueryView';
import { useBookings } from '../../data/bookings';
import { useNow } from '../../data/clock';
import { useLocale } from '../../data/locale';
import { DividedList } from '../../ui/DividedList';
import { SectionHeading } from '../../ui/Headings';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { SecondaryText } from '../../ui/Text';
import { TodayLessonRow } from './TodayLessonRow';

function NoLessonsNotice({ nextLesson }: { nextLesson: Booking | undefined }): ReactNode {
  const locale = useLocale();
  const detail = nextLesson
    ? `Next: ${formatDateTime(new Date(nextLesson.startUtc), locale)} with ${getFirstName(nextLesson.dancer.displayName)}`
    : 'Lessons you confirm appear on their day.';
  return <Notice tone="muted" icon={CalendarDays} title="Nothing coming up today" detail={detail} />;
}

export function TodaySection(): ReactNode {
  const now = useNow();
  const { timeZone } = useLocale();
  const query = useBookings({ role: 'instructor', view: 'upcoming' });
  const today = toLocalDateTime(now, timeZone).date;
  // A lesson can end, or be cancelled, before the list is refetched.
  const lessons = (query.data ?? []).filter(
    ({ status, endUtc }) => status === 'confirmed' && now < new Date(endUtc),
  );
  const todayLessons = lessons.filter(
    ({ startUtc }) => toLocalDateTime(new Date(startUtc), timeZone).date <= today,
  );

  return (
    <Column gap={todayLessons.length > 0 ? 2 : 10}>
      <SectionHeading title="Today">
        <SecondaryText>
          {formatShortDate(today)} · {formatCity(timeZone)}
        </SecondaryText>
      </SectionHeading>
      <SectionQueryView query={query} subject="today’s lessons" skeletonHeight={62}>
        {() => (
          <DividedList>
            {todayLessons.length === 0 && <NoLessonsNotice nextLesson={lessons[0]} />}
            {todayLessons.map((booking, index) => (
              <TodayLessonRow key={booking.id} booking={booking} isNext={index === 0} />
            ))}
          </DividedList>
        )}
      </SectionQueryView>
    </Column>
  );
}
