import type { ReactNode } from 'react';
import { useIsOnline } from '../data/connectivity';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import type { Submission } from '../ui/useSubmit';
import { ErrorNotice } from './ErrorNotice';
import { OfflineNotice } from './OfflineNotice';

/** The `BottomBar` of a form that saves to the server. `children` are further notices. */
export function SubmitBar({
  label,
  submission,
  children,
}: {
  label: string;
  submission: Submission;
  children?: ReactNode;
}): ReactNode {
  const { submit, isPending, error } = submission;
  const isOnline = useIsOnline();
  return (
    <BottomBar notice={isOnline ? <ErrorNotice error={error} /> : <OfflineNotice action="save" />}>
      {children}
      <Button label={label} isDisabled={!isOnline} isLoading={isPending} onPress={submit} />
    </BottomBar>
  );
}
