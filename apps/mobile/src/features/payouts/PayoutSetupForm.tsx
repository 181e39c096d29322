import { currentPasswordSchema } from '@eightcount/contracts/auth';
import { payoutAccountInputSchema, type PayoutAccountInput } from '@eightcount/contracts/instructors';
import { hasErrorCode } from '@eightcount/contracts/requestError';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DiscardGuard } from '../../components/DiscardGuard';
import { SubmitBar } from '../../components/SubmitBar';
import { useSavePayoutAccount } from '../../data/instructorAccount';
import { ERROR_MESSAGES } from '../../format/errorMessages';
import { Divider } from '../../ui/Divider';
import { FormPasswordField } from '../../ui/FormPasswordField';
import { FormTextField } from '../../ui/FormTextField';
import { PageHeading } from '../../ui/Headings';
import { ScreenBody } from '../../ui/Screen';
import { useFormSubmit } from '../../ui/useSubmit';
import { PayoutSetupTerms } from './PayoutSetupTerms';

const replacementSchema = payoutAccountInputSchema.extend({ password: currentPasswordSchema });

export function PayoutSetupForm({
  isReplacing,
  onSaved,
}: {
  isReplacing: boolean;
  onSaved: () => void;
}): ReactNode {
  const savePayoutAccount = useSavePayoutAccount();
  const form = useForm<PayoutAccountInput>({
    resolver: zodResolver(isReplacing ? replacementSchema : payoutAccountInputSchema),
    defaultValues: { holderName: '', accountReference: '', ...(isReplacing && { password: '' }) },
  });
  const submission = useFormSubmit(form, async (account) => {
    await savePayoutAccount.mutateAsync(account);
    onSaved();
  });
  const isWrongPassword = hasErrorCode(submission.error, 'wrong_password');

  return (
    <ScreenBody
      footer={
        <SubmitBar
          label={isReplacing ? 'Save new account' : 'Link account'}
          offlineAction="save"
          submission={isWrongPassword ? { ...submission, error: null } : submission}
        />
      }
    >
      <PageHeading title={isReplacing ? 'New payout account' : 'Link a payout account'}>
        {isReplacing ? 'Future payouts go to the new account.' : 'Your classes go live once it’s linked.'}
      </PageHeading>
      <FormTextField
        control={form.control}
        name="holderName"
        label="Account holder"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('accountReference')}
      />
      <FormTextField
        control={form.control}
        name="accountReference"
        label="IBAN or account number"
        helper="Start with any routing number or sort code."
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType={isReplacing ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={() => (isReplacing ? form.setFocus('password') : submission.submit())}
      />
      {isReplacing && (
        <FormPasswordField
          control={form.control}
          name="password"
          label="Your Eightcount password"
          error={isWrongPassword ? ERROR_MESSAGES.wrong_password : undefined}
          returnKeyType="done"
          onSubmitEditing={submission.submit}
        />
      )}
      <Divider />
      <PayoutSetupTerms />
      <DiscardGuard hasChanges={form.formState.isDirty} isSaving={submission.isPending} />
    </ScreenBody>
  );
}
