import type { Message } from '@eightcount/contracts/messaging';
import { formatDateTime } from '@eightcount/domain/timeLabels';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { ReportSheet } from '../../components/ReportSheet';
import { useLocale } from '../../data/locale';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { SecondaryText, Text } from '../../ui/Text';

/** Lets the user copy or report a message that they received. */
export function MessageSheet({ message, onClose }: { message: Message; onClose: () => void }): ReactNode {
  const locale = useLocale();
  const [isReportSheetOpen, setIsReportSheetOpen] = useState(false);
  if (isReportSheetOpen)
    return <ReportSheet subject={{ type: 'message', id: message.id }} onClose={onClose} />;

  return (
    <BottomSheet
      title={formatDateTime(new Date(message.sentAt), locale)}
      onClose={onClose}
      footer={
        <Button
          label="Report message"
          icon={Flag}
          variant="tonal"
          onPress={() => setIsReportSheetOpen(true)}
        />
      }
    >
      <Text selectable>{message.text}</Text>
      <SecondaryText>Touch and hold the text to copy it.</SecondaryText>
    </BottomSheet>
  );
}
