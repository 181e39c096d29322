import type { Booking } from '@eightcount/contracts/bookings';
import type { ClassListing } from '@eightcount/contracts/catalog';
import { getFirstName } from '@eightcount/domain/names';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { JoinNotice } from '../../components/JoinNotice';
import { ReportSheet } from '../../components/ReportSheet';
import { ReviewsSection } from '../../components/ReviewsSection';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { IconLine } from '../../ui/IconLine';
import { Link } from '../../ui/Link';
import { Row } from '../../ui/Stack';
import { ClassFacts } from './ClassFacts';
import { ClassHeader } from './ClassHeader';
import { ExpandableText } from './ExpandableText';
import { InstructorRow } from './InstructorRow';

interface ClassDetailsProps {
  listing: ClassListing;
  isOwner: boolean;
  /** The user's next confirmed lesson of this class. */
  nextBooking: Booking | undefined;
}

function ReportClassLink({ classId }: { classId: string }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Divider />
      <Row gap={8}>
        <Icon icon={Flag} size={18} color="textSecondary" />
        <Link label="Report this class" color="textSecondary" onPress={() => setIsSheetOpen(true)} />
      </Row>
      {isSheetOpen && (
        <ReportSheet subject={{ type: 'class', id: classId }} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

export function ClassDetails({ listing, isOwner, nextBooking }: ClassDetailsProps): ReactNode {
  return (
    <>
      <ClassHeader listing={listing} isOwner={isOwner} />
      {nextBooking && <JoinNotice booking={nextBooking} />}
      <ClassFacts listing={listing} />
      <InstructorRow instructor={listing.instructor} />
      <ExpandableText text={listing.description} />
      <IconLine icon={ShieldCheck}>
        You only pay once {getFirstName(listing.instructor.displayName)} confirms
      </IconLine>
      <Divider />
      <ReviewsSection instructorId={listing.instructorId} classId={listing.id} />
      {!isOwner && <ReportClassLink classId={listing.id} />}
    </>
  );
}
