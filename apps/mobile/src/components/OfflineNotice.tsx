import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../data/connectivity';
import { Notice } from '../ui/Notice';

/** Says why an action is disabled while offline. `action` completes "Connect to …". */
export function OfflineNotice({ action }: { action: string }): ReactNode {
  return useIsOnline() ? null : (
    <Notice tone="muted" icon={WifiOff} title={`You’re offline. Connect to ${action}.`} />
  );
}
