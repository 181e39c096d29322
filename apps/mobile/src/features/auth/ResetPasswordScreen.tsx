import { routes } from '@eightcount/contracts/routes';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { SubmitBar } from '../../components/SubmitBar';
import { useResetPassword } from '../../data/auth';
import { AppBar } from '../../ui/AppBar';
import { FormPasswordField } from '../../ui/FormPasswordField';
import { PageHeading } from '../../ui/Headings';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Strong } from '../../ui/Text';
import { useFormSubmit } from '../../ui/useSubmit';
import { useChallenge } from './ChallengeProvider';
import { CodeInput } from './CodeInput';
import { ResendCodeRow } from './ResendCodeRow';
import { verifyAnyChallenge } from './verifyAnyChallenge';

const formSchema = routes.resetPassword.body.omit({ challengeId: true });

export function ResetPasswordScreen(): ReactNode {
  const { email, challengeIds } = useChallenge();
  const resetPassword = useResetPassword();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '', password: '' } });
  const submission = useFormSubmit(form, (values) =>
    verifyAnyChallenge(challengeIds, (challengeId) => resetPassword.mutateAsync({ ...values, challengeId })),
  );

  return (
    <Screen header={<AppBar />}>
      <ScreenBody footer={<SubmitBar label="Save password" submission={submission} />}>
        <PageHeading title="Set a new password">
          Enter the code we sent to <Strong>{email}</Strong>. Your other devices will be signed out.
        </PageHeading>
        <Controller
          control={form.control}
          name="code"
          render={({ field, fieldState }) => (
            <CodeInput value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
          )}
        />
        <FormPasswordField
          control={form.control}
          name="password"
          label="New password"
          isNew
          returnKeyType="go"
          onSubmitEditing={submission.submit}
        />
        <ResendCodeRow />
      </ScreenBody>
    </Screen>
  );
}
