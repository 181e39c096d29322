import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readLocaleSettings, useServices } from '../data/services';
import { revokeSignedOutSessions } from '../data/session';
import { usePorts } from '../ports/Ports';

/** Follows the device's connectivity and foreground state. */
export function DeviceSync(): null {
  const { connectivity, appLifecycle, localization } = usePorts();
  const services = useServices();

  useEffect(() => {
    function handleConnectivity(isOnline: boolean): void {
      onlineManager.setOnline(isOnline);
      if (isOnline) void revokeSignedOutSessions(services);
    }
    handleConnectivity(connectivity.isOnline());
    return connectivity.subscribe(handleConnectivity);
  }, [connectivity, services]);

  useEffect(
    () =>
      appLifecycle.subscribe((isForeground) => {
        focusManager.setFocused(isForeground);
        if (!isForeground) return;
        services.localeStore.setState(readLocaleSettings(localization));
        // iOS reports no network change to a suspended app.
        void connectivity.refresh();
      }),
    [appLifecycle, connectivity, localization, services],
  );

  return null;
}
