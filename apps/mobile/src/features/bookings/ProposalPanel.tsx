import type { Booking, Reschedule } from '@eightcount/contracts/bookings';
import { getProposalDeadline } from '@eightcount/domain/bookingDeadlines';
import { formatCity, formatDateTime, formatDeadline, formatWeekdayTime } from '@eightcount/domain/timeLabels';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useAcceptReschedule, useRejectReschedule } from '../../data/bookings';
import { useNow } from '../../data/clock';
import { useIsOnline } from '../../data/connectivity';
import { useLocale } from '../../data/locale';
import { useParticipants } from '../../data/participants';
import { usePorts } from '../../ports/Ports';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { Notice } from '../../ui/Notice';
import { Column, EqualColumns } from '../../ui/Stack';
import { SecondaryText } from '../../ui/Text';
import { useSubmit } from '../../ui/useSubmit';
import { formatProposalTitle } from './bookingLabels';

/** A pending reschedule, which its recipient accepts or rejects and its proposer can withdraw. */
export function ProposalPanel({ booking, proposal }: { booking: Booking; proposal: Reschedule }): ReactNode {
  const { haptics } = usePorts();
  const locale = useLocale();
  const isOnline = useIsOnline();
  const { otherParty, otherFirstName } = useParticipants(booking);
  const acceptReschedule = useAcceptReschedule();
  const rejectReschedule = useRejectReschedule();
  const { submit, error } = useSubmit(async (answer: typeof acceptReschedule) => {
    await answer.mutateAsync(proposal.id);
    haptics.trigger('notificationSuccess');
  });

  const isRecipient = proposal.proposedBy === otherParty.id;
  const newStartUtc = new Date(proposal.newStartUtc);
  const otherTime = formatWeekdayTime(newStartUtc, { ...locale, timeZone: otherParty.timeZone });
  const deadline = getProposalDeadline(new Date(booking.startUtc), newStartUtc);
  const isExpired = useNow() > deadline;

  return (
    <>
      <Column gap={10}>
        <Notice
          tone="warning"
          icon={CalendarClock}
          title={formatProposalTitle(isRecipient ? otherFirstName : 'You')}
          detail={`${formatDateTime(newStartUtc, locale)} your time\n${otherTime} ${formatCity(otherParty.timeZone)}`}
        />
        <ErrorNotice error={error} />
        <EqualColumns>
          <Button
            label={isRecipient ? 'Keep old time' : 'Withdraw proposal'}
            variant="tonal"
            isCompact
            isDisabled={!isOnline}
            isLoading={rejectReschedule.isPending}
            onPress={() => submit(rejectReschedule)}
          />
          {isRecipient && (
            <Button
              label="Accept"
              isCompact
              isDisabled={!isOnline || isExpired}
              isLoading={acceptReschedule.isPending}
              onPress={() => submit(acceptReschedule)}
            />
          )}
        </EqualColumns>
        <SecondaryText>
          {isExpired
            ? 'This proposal has expired, so the lesson stays as it is.'
            : `With no answer by ${formatDeadline(deadline, locale)} your time, the lesson stays as it is.`}
        </SecondaryText>
      </Column>
      <Divider />
    </>
  );
}
