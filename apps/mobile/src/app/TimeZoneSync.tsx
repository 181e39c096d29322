import { useEffect } from 'react';
import { useIsOnline } from '../data/connectivity';
import { useLocale } from '../data/locale';
import { useUpdateUser } from '../data/session';

/** Sends the device's zone to the server. The response also brings the profile changes of other devices. */
export function TimeZoneSync(): null {
  const { timeZone } = useLocale();
  const isOnline = useIsOnline();
  const { mutate: updateUser } = useUpdateUser();

  useEffect(() => {
    if (isOnline) updateUser({ timeZone });
  }, [isOnline, timeZone, updateUser]);

  return null;
}
