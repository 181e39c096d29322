import type { OwnedClass } from '@eightcount/contracts/availability';
import type { InstructorProfile } from '@eightcount/contracts/instructors';
import type { BlackoutRange } from '@eightcount/domain/blackouts';
import type { AvailabilityRule } from '@eightcount/domain/slots';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import { SubmitBar } from '../../components/SubmitBar';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useConflictingBookings, useSaveAvailability } from '../../data/availability';
import { formatCount } from '../../format/counts';
import { useExitForm } from '../../navigation/formExit';
import { Notice } from '../../ui/Notice';
import { ScreenBody } from '../../ui/Screen';
import { useSubmit } from '../../ui/useSubmit';
import { BlackoutsSection } from './BlackoutsSection';
import { ConflictsSheet } from './ConflictsSheet';
import { NoClassState } from './NoClassState';
import { BufferRow, TimeZoneRow } from './ScheduleSettingRows';
import { WeeklyRulesSection } from './WeeklyRulesSection';

interface AvailabilityFormProps {
  profile: InstructorProfile;
  classes: OwnedClass[];
  blackoutRanges: BlackoutRange[];
  selectedClassId: string | undefined;
  onSelectClass: (classId: string) => void;
  refetch: () => Promise<unknown>;
}

/** Weekly rules are drafts until "Save hours". The settings that all classes share are saved as they change. */
export function AvailabilityForm({
  profile,
  classes,
  blackoutRanges,
  selectedClassId,
  onSelectClass,
  refetch,
}: AvailabilityFormProps): ReactNode {
  const exitForm = useExitForm();
  const saveAvailability = useSaveAvailability();
  const { data: conflicts = [], refetch: refetchConflicts } = useConflictingBookings();
  const refreshControl = useRefreshControl(() => Promise.all([refetch(), refetchConflicts()]));
  const [draftRulesByClassId, setDraftRulesByClassId] = useState<Record<string, AvailabilityRule[]>>({});
  const [isConflictsSheetOpen, setIsConflictsSheetOpen] = useState(false);

  const drafts = Object.entries(draftRulesByClassId);
  const editedClasses = classes.map((danceClass) => ({
    ...danceClass,
    rules: draftRulesByClassId[danceClass.id] ?? danceClass.rules,
  }));
  const selectedClass = editedClasses.find(({ id }) => id === selectedClassId);

  /** Opens the sheet if bookings conflict with what is saved. Returns whether they do. */
  async function showConflicts(): Promise<boolean> {
    const { data: bookings = [] } = await refetchConflicts({ throwOnError: true });
    setIsConflictsSheetOpen(bookings.length > 0);
    return bookings.length > 0;
  }

  const conflictCheck = useSubmit(showConflicts);
  const submission = useSubmit(async () => {
    await Promise.all(drafts.map(([classId, rules]) => saveAvailability.mutateAsync({ classId, rules })));
    const hasConflicts = drafts.length > 0 && (await showConflicts());
    setDraftRulesByClassId({});
    if (!hasConflicts) exitForm();
  });

  return (
    <ScreenBody
      refreshControl={refreshControl}
      footer={selectedClass && <SubmitBar label="Save hours" offlineAction="save" submission={submission} />}
    >
      <TimeZoneRow timeZone={profile.timeZone} onSaved={conflictCheck.submit} />
      {conflictCheck.error && (
        <Notice
          tone="error"
          icon={CalendarClock}
          title="Saved, but we couldn’t check it against your bookings."
          action={{ label: 'Retry', onPress: conflictCheck.submit }}
        />
      )}
      {conflicts.length > 0 && (
        <Notice
          tone="warning"
          icon={CalendarClock}
          title={`${formatCount(conflicts.length, 'lesson')} outside your hours`}
          action={{ label: 'View', onPress: () => setIsConflictsSheetOpen(true) }}
        />
      )}
      {selectedClass ? (
        <WeeklyRulesSection
          classes={editedClasses}
          selectedClass={selectedClass}
          bufferMin={profile.bufferMin}
          onSelectClass={onSelectClass}
          onChangeRules={(rules) =>
            setDraftRulesByClassId({ ...draftRulesByClassId, [selectedClass.id]: rules })
          }
        />
      ) : (
        <NoClassState />
      )}
      <BlackoutsSection ranges={blackoutRanges} timeZone={profile.timeZone} onSaved={conflictCheck.submit} />
      <BufferRow bufferMin={profile.bufferMin} />
      {isConflictsSheetOpen && (
        <ConflictsSheet bookings={conflicts} onClose={() => setIsConflictsSheetOpen(false)} />
      )}
      <DiscardGuard hasChanges={drafts.length > 0} isSaving={submission.isPending} />
    </ScreenBody>
  );
}
