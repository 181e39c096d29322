import type { Booking } from '@eightcount/contracts/bookings';
import type { LucideIcon } from 'lucide-react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useParticipants } from '../../data/participants';
import { useStackNavigation } from '../../navigation/params';

/** Returns the props of a control that opens the conversation with the other party. */
export function useMessageAction(booking: Booking): { icon: LucideIcon; label: string; onPress: () => void } {
  const navigation = useStackNavigation();
  const { dancerId, instructorId } = booking;
  return {
    icon: MessageCircle,
    label: `Message ${useParticipants(booking).otherFirstName}`,
    onPress: () => navigation.navigate('Conversation', { dancerId, instructorId }),
  };
}
