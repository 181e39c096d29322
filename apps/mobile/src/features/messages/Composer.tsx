import { messageTextSchema } from '@eightcount/contracts/messaging';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDraft, useOutboxStore } from '../../data/outbox';
import { enqueueDraft, saveDraft, type Draft, type MessageDestination } from '../../data/outboxStore';
import { BottomBar } from '../../ui/BottomBar';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { TextInput } from '../../ui/TextInput';
import { MIN_TARGET_SIZE } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { AttachBookingSheet } from './AttachBookingSheet';
import { DraftAttachment } from './DraftAttachment';

interface ComposerProps {
  destination: MessageDestination;
  placeholder: string;
}

export function Composer({ destination, placeholder }: ComposerProps): ReactNode {
  const colors = useColors();
  const outboxStore = useOutboxStore();
  const draft = useDraft(destination);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { conversationId } = destination;
  const { success: isValid, error } = messageTextSchema.safeParse(draft.text);
  const isUntouched = draft.text === '' && !draft.attachment;

  function updateDraft(changes: Partial<Draft>): void {
    saveDraft(outboxStore, destination, { ...draft, ...changes });
  }

  function attachBooking(bookingId: string): void {
    updateDraft({ attachment: { type: 'booking', bookingId }, text: draft.text || 'About this lesson' });
    setIsSheetOpen(false);
  }

  return (
    <BottomBar>
      {draft.attachment && (
        <DraftAttachment
          bookingId={draft.attachment.bookingId}
          onRemove={() => updateDraft({ attachment: null })}
        />
      )}
      <Field error={isUntouched ? undefined : error?.issues[0]?.message}>
        <Row gap={8} align="flex-end">
          {conversationId !== null && (
            <IconButton
              icon={CalendarPlus}
              label="Attach a lesson"
              tone="neutral"
              onPress={() => setIsSheetOpen(true)}
            />
          )}
          <TextInput
            multiline
            aria-label={placeholder}
            placeholder={placeholder}

            value={draft.text}
            onChangeText={(text) => updateDraft({ text })}
            style={[styles.input, { backgroundColor: colors.surfaceVariant }]}
          />
          <IconButton
            icon={ArrowUp}
            label="Send"
            tone={isValid ? 'inverse' : 'neutral'}
            isDisabled={!isValid}
            onPress={() => enqueueDraft(outboxStore, destination)}
          />
        </Row>
      </Field>
      {isSheetOpen && conversationId !== null && (
        <AttachBookingSheet
          conversationId={conversationId}
          onSelect={attachBooking}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 124,
    paddingTop: 12,
    paddingBottom: 12,
    paddingHorizontal: 16,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
});
