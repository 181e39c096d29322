import type { ClassListing } from '@eightcount/contracts/catalog';
import type { Slot } from '@eightcount/contracts/slots';
import { formatMoney } from '@eightcount/domain/money';
import { formatCity, formatDateTime } from '@eightcount/domain/timeLabels';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DancerTime } from '../../components/DancerTime';
import { useLocale } from '../../data/locale';
import { useClassSlots } from '../../data/slots';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { DividedList } from '../../ui/DividedList';
import { RadioRow } from '../../ui/Radio';
import { Strong, Text } from '../../ui/Text';

interface SlotTakenSheetProps {
  listing: ClassListing;
  takenStartUtc: string;
  onSelect: (startUtc: string) => void;
  onClose: () => void;
}

const ALTERNATIVE_COUNT = 3;

function listNearestSlots(slots: Slot[], takenStartUtc: string): Slot[] {
  const getDistanceMs = (slot: Slot): number =>
    Math.abs(Date.parse(slot.startUtc) - Date.parse(takenStartUtc));
  return slots
    .filter((slot) => slot.startUtc !== takenStartUtc)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))
    .slice(0, ALTERNATIVE_COUNT);
}

export function SlotTakenSheet({
  listing,
  takenStartUtc,
  onSelect,
  onClose,
}: SlotTakenSheetProps): ReactNode {
  const locale = useLocale();
  const { timeZone } = listing.instructor;
  const alternatives = listNearestSlots(useClassSlots(listing.id).data?.items ?? [], takenStartUtc);
  const [pickedStartUtc, setPickedStartUtc] = useState<string>();
  const selectedSlot = alternatives.find((slot) => slot.startUtc === pickedStartUtc) ?? alternatives[0];

  return (
    <BottomSheet
      title="Slot just taken"
      titleVariant="headline"
      onClose={onClose}
      footer={
        <>
          {selectedSlot && (
            <Button label="Request this time" onPress={() => onSelect(selectedSlot.startUtc)} />
          )}
          <Button label="See the full calendar" variant="text" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">
        Someone requested that time a moment before you. Your{' '}
        {formatMoney(listing.priceMinor, listing.currency)} hold is released.
      </Text>
      {selectedSlot && (
        <View>
          <Text variant="label">Nearest open times</Text>
          <DividedList>
            {alternatives.map(({ startUtc }) => (
              <RadioRow
                key={startUtc}
                isSelected={startUtc === selectedSlot.startUtc}
                onSelect={() => setPickedStartUtc(startUtc)}
              >
                <Text>
                  <Strong>{formatDateTime(new Date(startUtc), { ...locale, timeZone })}</Strong>{' '}
                  {formatCity(timeZone)}
                </Text>
                <DancerTime instant={new Date(startUtc)} teachingTimeZone={timeZone} />
              </RadioRow>
            ))}
          </DividedList>
        </View>
      )}
    </BottomSheet>
  );
}
