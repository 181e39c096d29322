import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useIsOnline } from '../data/connectivity';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { SecondaryText } from '../ui/Text';
import type { Submission } from '../ui/useSubmit';
import { ErrorNotice } from './ErrorNotice';
import { OfflineNotice } from './OfflineNotice';

interface SubmitBarProps {
  label: string;
  submission: Submission;
  /** Pass them if a field cannot take the focus, which would scroll its error into view. */
  fieldErrors?: FieldErrors;
  /** Further notices. */
  children?: ReactNode;
}

/** The `BottomBar` of a form that saves to the server. */
export function SubmitBar({ label, submission, fieldErrors = {}, children }: SubmitBarProps): ReactNode {
  const { submit, isPending, error } = submission;
  const isOnline = useIsOnline();
  return (
    <BottomBar notice={isOnline ? <ErrorNotice error={error} /> : <OfflineNotice action="save" />}>
      {Object.keys(fieldErrors).length > 0 && (
        <SecondaryText color="error" align="center">
          Check the marked fields.
        </SecondaryText>
      )}
      {children}
      <Button label={label} isDisabled={!isOnline} isLoading={isPending} onPress={submit} />
    </BottomBar>
  );
}
