import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useState, type ReactNode } from 'react';
import { usePendingCounts } from '../data/bookings';
import { useUpcomingLessons } from '../data/calendar';
import { useMyClasses } from '../data/classes';
import { useRequestNotificationPermission } from '../data/notifications';
import { useActiveRole, useUser } from '../data/session';
import { usePorts } from '../ports/Ports';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { InfoRow } from '../ui/InfoRow';
import { Text } from '../ui/Text';

function DancerPrompt(): null {
  const { mutate: requestPermission } = useRequestNotificationPermission();
  const requestCount = usePendingCounts().data?.dancer ?? 0;
  const lessons = useUpcomingLessons().data ?? [];
  const hasBooking = requestCount > 0 || lessons.some((lesson) => lesson.role === 'dancer');

  useEffect(() => {
    if (hasBooking) requestPermission();
  }, [hasBooking, requestPermission]);
  return null;
}

function InstructorPrompt(): ReactNode {
  const { storage } = usePorts();
  const storageKey = `notificationOfferAnswered:${useUser().id}`;
  const [isAnswered, setIsAnswered] = useState(() => storage.getItem(storageKey) !== null);
  const hasListedClass = useMyClasses().data?.some((danceClass) => danceClass.isListed);
  const { mutate: requestPermission } = useRequestNotificationPermission();
  if (isAnswered || !hasListedClass) return null;

  function closeOffer(): void {
    storage.setItem(storageKey, 'true');
    setIsAnswered(true);
  }

  function acceptOffer(): void {
    closeOffer();
    requestPermission();
  }

  return (
    <BottomSheet
      title="Your class is listed"
      titleVariant="headline"
      onClose={closeOffer}
      footer={
        <>
          <Button label="Turn on notifications" onPress={acceptOffer} />
          <Button label="Not now" variant="text" onPress={closeOffer} />
        </>
      }
    >
      <Text color="textSecondary">Dancers can find you now. Hear from them the moment they reach out.</Text>
      <InfoRow icon={Hourglass} title="New requests" detail="Answer before they expire." />
      <InfoRow icon={MessageCircle} title="Messages" detail="Reply while they’re deciding." />
      <InfoRow icon={AlarmClock} title="Lesson reminders" detail="An hour ahead, and when it opens." />
    </BottomSheet>
  );
}

/** Requests the permission once a dancer has a booking, and offers it once an instructor has a listed class. */
export function NotificationPermissionPrompt(): ReactNode {
  return useActiveRole() === 'dancer' ? <DancerPrompt /> : <InstructorPrompt />;
}
