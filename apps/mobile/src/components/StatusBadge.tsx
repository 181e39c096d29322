import type { BookingStatus } from '@eightcount/domain/bookingTransitions';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { Tag } from '../ui/Tag';

const TAG_BY_STATUS: Record<BookingStatus, ComponentProps<typeof Tag>> = {
  requested: { label: 'Requested', tone: 'warning', icon: Hourglass },
  confirmed: { label: 'Confirmed', tone: 'success', icon: Check },
  declined: { label: 'Declined', tone: 'error', icon: X },
  expired: { label: 'Expired', tone: 'muted', icon: TimerOff },
  cancelled: { label: 'Cancelled', tone: 'error', icon: Ban },
  completed: { label: 'Completed', tone: 'neutral', icon: CheckCheck },
};

export function StatusBadge({ status }: { status: BookingStatus }): ReactNode {
  return <Tag {...TAG_BY_STATUS[status]} />;
}
