import {
  REPORT_REASONS,
  reportInputSchema,
  type ReportReason,
  type ReportSubject,
} from '@eightcount/contracts/moderation';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useCreateReport } from '../data/reports';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { DividedList } from '../ui/DividedList';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { RadioRow } from '../ui/Radio';
import { Text } from '../ui/Text';
import { useFormSubmit } from '../ui/useSubmit';
import { ErrorNotice } from './ErrorNotice';

const REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Harassment or hate',
  inappropriate: 'Sexual or inappropriate content',
  spam: 'Spam or a scam',
  misleading: 'False or misleading',
  safety: 'Someone may be in danger',
  other: 'Something else',
};

export function ReportSheet({
  subject,
  onClose,
}: {
  subject: ReportSubject;
  onClose: () => void;
}): ReactNode {
  const createReport = useCreateReport();
  const form = useForm({ resolver: zodResolver(reportInputSchema), defaultValues: { subject } });
  const { submit, isPending, error } = useFormSubmit(form, createReport.mutateAsync);

  if (createReport.isSuccess) {
    return (
      <BottomSheet
        title="Thanks for telling us"
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <Text color="textSecondary">
          We’ll look into it. The other person isn’t told who sent the report.
        </Text>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={`Report this ${subject.type === 'booking' ? 'lesson' : subject.type}`}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label="Send report" isLoading={isPending} onPress={submit} />
        </>
      }
    >
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <Field label="What’s wrong?" error={fieldState.error?.message}>
            <DividedList>
              {REPORT_REASONS.map((reason) => (
                <RadioRow
                  key={reason}
                  isSelected={reason === field.value}
                  onSelect={() => field.onChange(reason)}
                >
                  <Text>{REASON_LABELS[reason]}</Text>
                </RadioRow>
              ))}
            </DividedList>
          </Field>
        )}
      />
      <FormTextField control={form.control} name="details" label="Tell us more" isOptional multiline />
    </BottomSheet>
  );
}
