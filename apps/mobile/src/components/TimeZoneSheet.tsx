import { formatCity, formatUtcOffset } from '@eightcount/domain/timeLabels';
import { listCityTimeZones } from '@eightcount/domain/timeZones';
import { useMemo, type ReactNode } from 'react';
import { useNow } from '../data/clock';
import { useLocale } from '../data/locale';
import { SearchSheet, type SearchOption } from './SearchSheet';
import { TIME_ZONE_KEYWORDS } from './timeZoneKeywords';

interface TimeZoneSheetProps {
  value: string;
  onChange: (timeZone: string) => void;
  onClose: () => void;
}

/** Lists the selected zone and the device's first, then the well-known zones, then the others. */
function listOptions(selectedTimeZone: string, deviceTimeZone: string, now: Date): SearchOption<string>[] {
  const timeZones = new Set([
    selectedTimeZone,
    deviceTimeZone,
    ...Object.keys(TIME_ZONE_KEYWORDS),
    ...listCityTimeZones(),
  ]);
  return [...timeZones].map((timeZone) => ({
    value: timeZone,
    label: formatCity(timeZone),
    detail: `${formatUtcOffset(now, timeZone)} · ${timeZone === deviceTimeZone ? 'This phone' : timeZone.split('/')[0]}`,
    keywords: `${timeZone}, ${TIME_ZONE_KEYWORDS[timeZone] ?? ''}`,
  }));
}

export function TimeZoneSheet({ value, onChange, onClose }: TimeZoneSheetProps): ReactNode {
  const now = useNow();
  const { timeZone: deviceTimeZone } = useLocale();
  const options = useMemo(() => listOptions(value, deviceTimeZone, now), [value, deviceTimeZone, now]);
  return (
    <SearchSheet
      title="Teaching time zone"
      placeholder="Search for a city"
      emptyMessage="No match. Try your capital, or a large city nearby."
      options={options}
      value={value}
      onSelect={(option) => onChange(option.value)}
      onClose={onClose}
    />
  );
}
