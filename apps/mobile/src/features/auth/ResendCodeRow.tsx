import { MIN_CODE_INTERVAL_MS } from '@eightcount/domain/accountLimits';
import { SECOND_MS } from '@eightcount/domain/durations';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Link } from '../../ui/Link';
import { Row } from '../../ui/Stack';
import { SecondaryText, Strong } from '../../ui/Text';
import { useSubmit } from '../../ui/useSubmit';
import { useChallenge, useStartChallenge } from './ChallengeProvider';

function useRemainingSeconds(sentAtMs: number): number {
  const [nowMs, setNowMs] = useState(sentAtMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return Math.ceil((MIN_CODE_INTERVAL_MS - Math.max(0, nowMs - sentAtMs)) / SECOND_MS);
}

export function ResendCodeRow(): ReactNode {
  const navigation = useStackNavigation();
  const { email, sentAtMs, sendCode } = useChallenge();
  const startChallenge = useStartChallenge();
  const remainingSeconds = useRemainingSeconds(sentAtMs);
  const { submit, error } = useSubmit(() => startChallenge(email, sendCode));

  return (
    <>
      <Row gap={20} justify="space-between" isWrapping>
        {remainingSeconds > 0 ? (
          <SecondaryText isTabular>
            Send a new code in{' '}
            <Strong>{`${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`}</Strong>
          </SecondaryText>
        ) : (
          <Link label="Send a new code" onPress={submit} />
        )}
        <Link label="Change e-mail" onPress={() => navigation.goBack()} />
      </Row>
      <ErrorNotice error={error} />
    </>
  );
}
