import { passwordChangeSchema } from '@eightcount/contracts/account';
import { hasErrorCode } from '@eightcount/contracts/requestError';
import { zodResolver } from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DiscardGuard } from '../../components/DiscardGuard';
import { SubmitBar } from '../../components/SubmitBar';
import { useChangePassword } from '../../data/account';
import { ERROR_MESSAGES } from '../../format/errorMessages';
import type { ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { EmptyState, IconArtwork } from '../../ui/EmptyState';
import { FormPasswordField } from '../../ui/FormPasswordField';
import { PageHeading } from '../../ui/Headings';
import { Screen, ScreenBody } from '../../ui/Screen';
import { useFormSubmit } from '../../ui/useSubmit';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submission = useFormSubmit(form, changePassword.mutateAsync);
  const isWrongPassword = hasErrorCode(submission.error, 'wrong_password');

  if (changePassword.isSuccess) {
    return (
      <Screen header={<AppBar />}>
        <EmptyState
          artwork={<IconArtwork icon={ShieldCheck} />}
          title="Password changed"
          message="Your other devices have been signed out."
          action={{ label: 'Back to profile', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<AppBar />}>
      <ScreenBody
        footer={
          <SubmitBar
            label="Save password"
            submission={isWrongPassword ? { ...submission, error: null } : submission}
          />
        }
      >
        <PageHeading title="Change your password">Your other devices will be signed out.</PageHeading>
        <FormPasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          helper="Forgot it? Sign out and reset it with a code."
          error={isWrongPassword ? ERROR_MESSAGES.wrong_password : undefined}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormPasswordField
          control={form.control}
          name="newPassword"
          label="New password"
          isNew
          returnKeyType="done"
          onSubmitEditing={submission.submit}
        />
      </ScreenBody>
      <DiscardGuard hasChanges={form.formState.isDirty} isSaving={submission.isPending} />
    </Screen>
  );
}
