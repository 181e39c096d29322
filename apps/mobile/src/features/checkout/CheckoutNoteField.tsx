import type { BookingRequest } from '@eightcount/contracts/bookings';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { FormTextField } from '../../ui/FormTextField';
import { InfoRow } from '../../ui/InfoRow';

interface CheckoutNoteFieldProps {
  control: Control<Pick<BookingRequest, 'dancerNote'>>;
  instructorName: string;
}

const LABEL = 'What do you want to work on?';

/** Starts collapsed, so that the total is visible without scrolling. */
export function CheckoutNoteField({ control, instructorName }: CheckoutNoteFieldProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded) {
    return (
      <InfoRow
        icon={NotebookPen}
        title={`A note for ${instructorName}`}
        detail={LABEL}
        action={{ label: 'Add note', onPress: () => setIsExpanded(true) }}
      />
    );
  }
  return (
    <FormTextField
      control={control}
      name="dancerNote"
      label={LABEL}
      placeholder="Your level, a goal, a song you love"
      helper={`Only ${instructorName} sees this.`}
      isOptional
      multiline
      autoFocus
    />
  );
}
