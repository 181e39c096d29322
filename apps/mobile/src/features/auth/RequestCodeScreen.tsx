import { routes } from '@eightcount/contracts/routes';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { SubmitBar } from '../../components/SubmitBar';
import { useRequestCode } from '../../data/auth';
import type { ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { FormTextField } from '../../ui/FormTextField';
import { PageHeading } from '../../ui/Headings';
import { Screen, ScreenBody } from '../../ui/Screen';
import { useFormSubmit } from '../../ui/useSubmit';
import { useStartChallenge } from './ChallengeProvider';
import { EMAIL_FIELD_PROPS } from './emailField';

export function RequestCodeScreen({ navigation, route }: ScreenProps<'RequestCode'>): ReactNode {
  const isReset = route.params.purpose === 'resetPassword';
  const requestCode = useRequestCode();
  const startChallenge = useStartChallenge();
  const form = useForm({
    resolver: zodResolver(routes.requestCode.body),
    defaultValues: { email: route.params.email },
  });
  const submission = useFormSubmit(form, async ({ email }) => {
    await startChallenge(email, () => requestCode.mutateAsync({ email }));
    if (!navigation.isFocused()) return;
    if (isReset) navigation.navigate('ResetPassword');
    else navigation.navigate('Code', { purpose: 'signIn' });
  });

  return (
    <Screen header={<AppBar />}>
      <ScreenBody footer={<SubmitBar label="Send code" submission={submission} />}>
        <PageHeading title={isReset ? 'Reset your password' : 'Sign in with a code'}>
          We’ll e-mail you a 6-digit code.
        </PageHeading>
        <FormTextField
          {...EMAIL_FIELD_PROPS}
          control={form.control}
          autoFocus
          returnKeyType="send"
          onSubmitEditing={submission.submit}
        />
      </ScreenBody>
    </Screen>
  );
}
