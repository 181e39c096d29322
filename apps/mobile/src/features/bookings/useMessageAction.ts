import type { Booking } from '@eightcount/contracts/bookings';
import type { LucideIcon } from 'lucide-react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useParticipants } from '../../data/participants';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import type { Action } from '../../ui/Action';

/** Returns the props of a control that opens the conversation with the other party, unless that account is deleted. */
export function useMessageAction(booking: Booking): (Action & { icon: LucideIcon }) | undefined {
  const navigation = useStackNavigation();
  const { otherFirstName } = useParticipants(booking);
  const { dancerId, instructorId } = booking;
  if (booking.hasDeletedParty) return undefined;
  return {
    icon: MessageCircle,
    label: `Message ${otherFirstName}`,
    onPress: () => navigation.navigate('Conversation', { dancerId, instructorId }),
  };
}
