import { MAX_BUFFER_MIN } from '@eightcount/domain/classLimits';
import { formatZone } from '@eightcount/domain/timeLabels';
import Coffee from 'lucide-react-native/icons/coffee';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { TimeZoneSheet } from '../../components/TimeZoneSheet';
import { useNow } from '../../data/clock';
import { useUpdateScheduleSettings } from '../../data/instructorAccount';
import { Divider } from '../../ui/Divider';
import { InfoRow } from '../../ui/InfoRow';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { Column } from '../../ui/Stack';
import { useSubmit } from '../../ui/useSubmit';

function formatBuffer(bufferMin: number): string {
  return bufferMin === 0 ? 'None' : `${bufferMin} min`;
}

const BUFFER_OPTIONS = [0, 5, 10, 15, 30, MAX_BUFFER_MIN].map((value) => ({
  value,
  label: formatBuffer(value),
}));

export function TimeZoneRow({ timeZone, onSaved }: { timeZone: string; onSaved: () => void }): ReactNode {
  const now = useNow();
  const updateSettings = useUpdateScheduleSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { submit, isPending, error } = useSubmit(async (newTimeZone: string) => {
    await updateSettings.mutateAsync({ timeZone: newTimeZone });
    onSaved();
  });
  return (
    <Column gap={16}>
      <InfoRow
        icon={Globe}
        title={formatZone(now, timeZone)}
        detail={isPending ? 'Saving…' : 'Dancers also see their own time'}
        action={{ label: 'Change', onPress: () => setIsSheetOpen(true) }}
      />
      <ErrorNotice error={error} />
      <Divider />
      {isSheetOpen && (
        <TimeZoneSheet value={timeZone} onChange={submit} onClose={() => setIsSheetOpen(false)} />
      )}
    </Column>
  );
}

export function BufferRow({ bufferMin }: { bufferMin: number }): ReactNode {
  const updateSettings = useUpdateScheduleSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { submit, isPending, error } = useSubmit((newBufferMin: number) =>
    updateSettings.mutateAsync({ bufferMin: newBufferMin }),
  );
  return (
    <Column>
      <Divider />
      <ListRow
        icon={Coffee}
        label="Break between lessons"
        value={isPending ? 'Saving…' : formatBuffer(bufferMin)}
        onPress={() => setIsSheetOpen(true)}
      />
      <ErrorNotice error={error} />
      {isSheetOpen && (
        <OptionSheet
          title="Break between lessons"
          options={BUFFER_OPTIONS}
          value={bufferMin}
          onChange={submit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
