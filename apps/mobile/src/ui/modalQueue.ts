import { createContext, use, useEffect, useId } from 'react';
import { Platform } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

/** The ids of the modals that are open, closing or waiting, in the order of their requests. */
type ModalQueue = StoreApi<{ ids: string[] }>;

/** An unmounted `Modal` fades out on iOS, and gets no `onDismiss` event when it has finished. */
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 450 : 0;

export const ModalQueueContext = createContext<ModalQueue | null>(null);

export function createModalQueue(): ModalQueue {
  return createStore(() => ({ ids: [] as string[] }));
}

/** Removes one occurrence: a modal that reopens during its own dismissal is in the queue twice. */
function dequeueModal(queue: ModalQueue, id: string): void {
  queue.setState(({ ids }) => ({ ids: ids.filter((_id, index) => index !== ids.indexOf(id)) }));
}

/**
 * Returns whether the caller may render its `Modal`. An iOS view controller presents one at a time, and React Native
 * does not repeat a presentation that iOS refused.
 */
export function useCanPresentModal(isRequested: boolean): boolean {
  const queue = use(ModalQueueContext);
  if (!queue) throw new Error('useCanPresentModal requires a ModalQueueContext provider');
  const id = useId();

  useEffect(() => {
    if (!isRequested) return undefined;
    queue.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => void setTimeout(() => dequeueModal(queue, id), DISMISSAL_DURATION_MS);
  }, [id, isRequested, queue]);

  return useStore(queue, ({ ids }) => isRequested && ids[0] === id);
}
