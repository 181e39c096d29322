import { routes } from '@eightcount/contracts/routes';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useRequestCode } from '../../data/auth';
import type { ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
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
  const { submit, isPending, error } = useFormSubmit(form, async ({ email }) => {
    await startChallenge(email, () => requestCode.mutateAsync({ email }));
    if (!navigation.isFocused()) return;
    if (isReset) navigation.navigate('ResetPassword');
    else navigation.navigate('Code', { purpose: 'signIn' });
  });

  return (
    <Screen header={<AppBar />}>
      <ScreenBody
        footer={
          <BottomBar notice={<ErrorNotice error={error} onRetry={submit} />}>
            <Button label="Send code" isLoading={isPending} onPress={submit} />
          </BottomBar>
        }
      >
        <PageHeading title={isReset ? 'Reset your password' : 'Sign in with a code'}>
          We’ll e-mail you a 6-digit code.
        </PageHeading>
        <FormTextField
          {...EMAIL_FIELD_PROPS}
          control={form.control}
          autoFocus
          returnKeyType="send"
          onSubmitEditing={submit}
        />
      </ScreenBody>
    </Screen>
  );
}
