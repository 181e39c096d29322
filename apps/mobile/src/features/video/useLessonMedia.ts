import { useCallback, useEffect, useState } from 'react';
import { createLocalMedia, type LocalMedia } from '../../call/localMedia';
import { usePorts } from '../../ports/Ports';

export function useReportCallError(bookingId: string): (error: unknown) => void {
  const { errorReporter } = usePorts();
  return useCallback((error) => errorReporter.report(error, { bookingId }), [errorReporter, bookingId]);
}

/** Returns the lesson's camera and microphone, which are open only while `isActive`. */
export function useLessonMedia(bookingId: string, isActive: boolean, onStartFailed: () => void): LocalMedia {
  const { videoCall, appLifecycle } = usePorts();
  const reportError = useReportCallError(bookingId);
  const [media] = useState(() => createLocalMedia({ videoCall, onStartFailed, reportError }));

  useEffect(() => {
    if (!isActive) return undefined;
    media.start();
    // The user may be coming back from Settings.
    const unsubscribe = appLifecycle.subscribe((isForeground) => isForeground && media.refreshPermissions());
    return () => {
      unsubscribe();
      media.stop();
    };
  }, [appLifecycle, isActive, media]);

  return media;
}
