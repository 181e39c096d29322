import { isTransientError } from '@eightcount/contracts/requestError';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../format/errorMessages';
import { Notice } from '../ui/Notice';

/** Shows a failed action in the user's words. Offers `onRetry` if repeating the action can help. */
export function ErrorNotice({ error, onRetry }: { error: Error | null; onRetry?: () => void }): ReactNode {
  if (!error) return null;
  const action = onRetry && isTransientError(error) ? { label: 'Retry', onPress: onRetry } : undefined;
  return <Notice tone="error" icon={CircleAlert} title={getErrorMessage(error)} action={action} />;
}
