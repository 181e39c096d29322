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
  /** Completes "Connect to …". Without it the button stays enabled while offline, and a failure offers Retry. */
  offlineAction?: string;
  /** Pass them if a field cannot take the focus, which would scroll its error into view. */
  fieldErrors?: FieldErrors;
  /** Disables the button, since a save would leave the photo out. */
  isUploadingPhoto?: boolean;
  /** Further notices. */
  children?: ReactNode;
}

/** The `BottomBar` of a form that saves to the server. */
export function SubmitBar({
  label,
  submission,
  offlineAction,
  fieldErrors = {},
  isUploadingPhoto = false,
  children,
}: SubmitBarProps): ReactNode {
  const { submit, isPending, error } = submission;
  const isBlockedOffline = !useIsOnline() && offlineAction !== undefined;
  const notice = isBlockedOffline ? (
    <OfflineNotice action={offlineAction} />
  ) : (
    <ErrorNotice error={error} onRetry={offlineAction ? undefined : submit} />
  );
  return (
    <BottomBar notice={notice}>
      {Object.keys(fieldErrors).length > 0 && (
        <SecondaryText color="error" align="center">
          Check the marked fields.
        </SecondaryText>
      )}
      {isUploadingPhoto && <SecondaryText align="center">Your photo is still uploading.</SecondaryText>}
      {children}
      <Button
        label={label}
        isDisabled={isBlockedOffline || isUploadingPhoto}
        isLoading={isPending}
        onPress={submit}
      />
    </BottomBar>
  );
}
