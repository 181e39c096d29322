import { instructorNoteSchema, type Booking } from '@eightcount/contracts/bookings';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { TextEntrySheet } from '../../components/TextEntrySheet';
import { useBookingActions } from '../../data/bookingActions';
import { useSaveInstructorNote } from '../../data/bookings';
import { useParticipants } from '../../data/participants';
import { Divider } from '../../ui/Divider';
import { InfoRow } from '../../ui/InfoRow';
import { Quote } from '../../ui/Quote';
import { Column } from '../../ui/Stack';

/** The dancer's note from Checkout, and the instructor's notes on the lesson. */
export function BookingNotes({ booking }: { booking: Booking }): ReactNode {
  const { dancerNote, instructorNote } = booking;
  const { role, otherFirstName } = useParticipants(booking);
  const canWriteNote = useBookingActions(booking).writeNote === 'enabled';
  const saveNote = useSaveInstructorNote(booking.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const instructorNoteLabel = `Notes ${role === 'dancer' ? 'from' : 'for'} ${otherFirstName}`;
  if (!dancerNote && !instructorNote && !canWriteNote) return null;

  return (
    <>
      <Column gap={12}>
        {dancerNote !== null && (
          <Quote
            label={role === 'dancer' ? 'You want to work on' : `${otherFirstName} wants to work on`}
            text={dancerNote}
          />
        )}
        {instructorNote !== null && (
          <Quote
            label={instructorNoteLabel}
            text={instructorNote}
            action={canWriteNote ? { label: 'Edit', onPress: () => setIsSheetOpen(true) } : undefined}
          />
        )}
        {instructorNote === null && canWriteNote && (
          <InfoRow
            icon={NotebookPen}
            title={instructorNoteLabel}
            detail="What to practise next"
            action={{ label: 'Add notes', onPress: () => setIsSheetOpen(true) }}
          />
        )}
        {isSheetOpen && (
          <TextEntrySheet
            title={instructorNoteLabel}
            label="What went well, and what to practise"
            helper={`Only ${otherFirstName} sees this.`}
            submitLabel="Save notes"
            schema={instructorNoteSchema}
            initialText={instructorNote ?? ''}
            onSave={saveNote.mutateAsync}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </Column>
      <Divider />
    </>
  );
}
