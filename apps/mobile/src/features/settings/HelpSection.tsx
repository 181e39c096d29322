import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useOperator } from '../../data/account';
import { usePorts } from '../../ports/Ports';
import { DividedList } from '../../ui/DividedList';
import { SectionHeading } from '../../ui/Headings';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { useSubmit } from '../../ui/useSubmit';

export function HelpSection(): ReactNode {
  const operator = useOperator().data;
  // Opening fails on a phone without a mail app.
  const { submit: openUrl, error } = useSubmit(usePorts().links.openUrl);
  if (!operator) return null;

  return (
    <Column gap={4}>
      <SectionHeading title="Help" />
      <DividedList>
        <ListRow
          icon={LifeBuoy}
          label="Contact support"
          onPress={() => openUrl(`mailto:${operator.supportEmail}`)}
        />
        <ListRow icon={FileText} label="Terms" onPress={() => openUrl(operator.termsUrl)} />
        <ListRow icon={FileLock} label="Privacy Policy" onPress={() => openUrl(operator.privacyUrl)} />
      </DividedList>
      {error && (
        <Notice
          tone="neutral"
          icon={Mail}
          title="That didn’t open"
          detail={`You can write to us at ${operator.supportEmail}.`}
        />
      )}
    </Column>
  );
}
