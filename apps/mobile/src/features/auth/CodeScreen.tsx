import { CODE_LENGTH } from '@eightcount/domain/accountLimits';
import { useState, type ReactNode } from 'react';
import { useVerifyCode } from '../../data/auth';
import { getErrorMessage } from '../../format/errorMessages';
import type { ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { PageHeading } from '../../ui/Headings';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Strong } from '../../ui/Text';
import { useSubmit } from '../../ui/useSubmit';
import { useChallenge } from './ChallengeProvider';
import { CodeInput } from './CodeInput';
import { ResendCodeRow } from './ResendCodeRow';
import { SignUpProgress } from './SignUpProgress';
import { verifyAnyChallenge } from './verifyAnyChallenge';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { email, challengeIds } = useChallenge();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');
  const { submit, isPending, error } = useSubmit(() =>
    verifyAnyChallenge(challengeIds, (challengeId) => verifyCode.mutateAsync({ challengeId, code })),
  );

  return (
    <Screen
      header={<AppBar>{route.params.purpose === 'signUp' && <SignUpProgress currentStep={2} />}</AppBar>}
    >
      <ScreenBody
        footer={
          <BottomBar>
            <Button
              label="Verify"
              isDisabled={code.length < CODE_LENGTH}
              isLoading={isPending}
              onPress={submit}
            />
          </BottomBar>
        }
      >
        <PageHeading title="Check your e-mail">
          Enter the 6-digit code we sent to{'\n'}
          <Strong>{email}</Strong>
        </PageHeading>
        <CodeInput value={code} onChange={setCode} error={error ? getErrorMessage(error) : undefined} />
        <ResendCodeRow />
      </ScreenBody>
    </Screen>
  );
}
