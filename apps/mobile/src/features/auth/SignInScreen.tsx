import { signInSchema } from '@eightcount/contracts/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { SubmitBar } from '../../components/SubmitBar';
import { useSignIn } from '../../data/auth';
import type { ScreenProps, StackParams } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { FormPasswordField } from '../../ui/FormPasswordField';
import { FormTextField } from '../../ui/FormTextField';
import { PageHeading } from '../../ui/Headings';
import { Link } from '../../ui/Link';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useFormSubmit } from '../../ui/useSubmit';
import { EMAIL_FIELD_PROPS } from './emailField';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const signIn = useSignIn();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: '', password: '' } });
  const submission = useFormSubmit(form, signIn.mutateAsync);

  function openRequestCode(purpose: StackParams['RequestCode']['purpose']): void {
    navigation.navigate('RequestCode', { purpose, email: form.getValues('email') });
  }

  return (
    <Screen header={<AppBar />}>
      <ScreenBody footer={<SubmitBar label="Sign in" submission={submission} />}>
        <PageHeading title="Welcome back">Sign in to get to your lessons.</PageHeading>
        <FormTextField
          {...EMAIL_FIELD_PROPS}
          control={form.control}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormPasswordField
          control={form.control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={submission.submit}
        />
        <Row gap={20} justify="space-between" isWrapping>
          <Link label="Sign in with a code" onPress={() => openRequestCode('signIn')} />
          <Link label="Forgot password?" onPress={() => openRequestCode('resetPassword')} />
        </Row>
        <Column flex={1} />
        <Row gap={4} isWrapping>
          <Text color="textSecondary">New here?</Text>
          <Link
            label="Create free account"
            variant="bodyStrong"
            onPress={() => navigation.replace('CreateAccount')}
          />
        </Row>
      </ScreenBody>
    </Screen>
  );
}
