import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { usePorts } from '../ports/Ports';

export interface Submission<Args extends unknown[] = []> {
  /** Does nothing while an earlier call is pending, so a double tap submits once. */
  submit: (...args: Args) => void;
  isPending: boolean;
  error: Error | null;
}

/** Runs the action behind a button or a form, and holds its pending state and its error. */
export function useSubmit<Args extends unknown[] = []>(
  runAction: (...args: Args) => Promise<unknown>,
): Submission<Args> {
  const { haptics } = usePorts();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  async function runOnce(...args: Args): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await runAction(...args);
    } catch (actionError) {
      haptics.trigger('notificationError');
      setError(actionError as Error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { submit: (...args) => void runOnce(...args), isPending, error };
}

/** Like `useSubmit`, for a form: `saveValues` runs only if the fields are valid. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
): Submission {
  return useSubmit(() => form.handleSubmit((values) => saveValues(values))());
}
