import { signUpSchema } from '@eightcount/contracts/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { SubmitBar } from '../../components/SubmitBar';
import { useSignUp } from '../../data/auth';
import type { ScreenProps } from '../../navigation/params';
import { usePorts } from '../../ports/Ports';
import { AppBar } from '../../ui/AppBar';
import { FormPasswordField } from '../../ui/FormPasswordField';
import { FormTextField } from '../../ui/FormTextField';
import { PageHeading } from '../../ui/Headings';
import { InlineLink, Link } from '../../ui/Link';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';
import { useFormSubmit } from '../../ui/useSubmit';
import { useStartChallenge } from './ChallengeProvider';
import { EMAIL_FIELD_PROPS } from './emailField';
import { SignUpProgress } from './SignUpProgress';

export function CreateAccountScreen({ navigation }: ScreenProps<'CreateAccount'>): ReactNode {
  const { links, network } = usePorts();
  const signUp = useSignUp();
  const startChallenge = useStartChallenge();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: '', password: '' },
    mode: 'onTouched',
  });
  const submission = useFormSubmit(form, async (credentials) => {
    await startChallenge(credentials.email, () => signUp.mutateAsync(credentials));
    if (navigation.isFocused()) navigation.navigate('Code', { purpose: 'signUp' });
  });

  return (
    <Screen
      header={
        <AppBar>
          <SignUpProgress currentStep={1} />
        </AppBar>
      }
    >
      <ScreenBody footer={<SubmitBar label="Continue" submission={submission} />}>
        <PageHeading title="Create your account">Joining is free. You only pay for lessons.</PageHeading>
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
          isNew
          returnKeyType="go"
          onSubmitEditing={submission.submit}
        />
        <Row gap={4} isWrapping>
          <Text color="textSecondary">Been here before?</Text>
          <Link label="Sign in" variant="bodyStrong" onPress={() => navigation.replace('SignIn')} />
        </Row>
        <Column flex={1} />
        <SecondaryText>
          By continuing you agree to the{' '}
          <InlineLink label="Terms" onPress={() => void links.openUrl(`${network.serverUrl}/terms`)} /> and
          the{' '}
          <InlineLink
            label="Privacy Policy"
            onPress={() => void links.openUrl(`${network.serverUrl}/privacy`)}
          />
          .
        </SecondaryText>
      </ScreenBody>
    </Screen>
  );
}
