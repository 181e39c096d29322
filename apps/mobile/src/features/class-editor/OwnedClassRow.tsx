import type { OwnedClass } from '@eightcount/contracts/availability';
import { hasWeeklySlots } from '@eightcount/domain/availabilityRules';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Landmark from 'lucide-react-native/icons/landmark';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ClassRow } from '../../components/ClassRow';
import { ShareButton } from '../../components/ShareButton';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Link } from '../../ui/Link';
import { Row } from '../../ui/Stack';
import { SwipeRow } from '../../ui/SwipeRow';
import { Tag } from '../../ui/Tag';

interface OwnedClassRowProps {
  danceClass: OwnedClass;
  isPayoutAccountMissing: boolean;
  onDelete: (danceClass: OwnedClass) => void;
}

/** A class with its state: live, or each thing that keeps dancers from booking it. */
export const OwnedClassRow = memo(function OwnedClassRow({
  danceClass,
  isPayoutAccountMissing,
  onDelete,
}: OwnedClassRowProps): ReactNode {
  const navigation = useStackNavigation();
  const { id: classId, title, active, isListed, isHidden, rules } = danceClass;
  const hasRules = rules.length > 0;
  const hasSlots = hasWeeklySlots(danceClass);
  return (
    <SwipeRow action={{ icon: Trash, label: 'Delete', onPress: () => onDelete(danceClass) }}>
      <ClassRow danceClass={danceClass} onPress={() => navigation.navigate('ClassEditor', { classId })} />
      <Row gap={12} style={styles.footer}>
        <Row flex={1} gap={6} isWrapping style={styles.tags}>
          {isListed && hasSlots && <Tag tone="success" icon={Check} label="Live" />}
          {isHidden && <Tag tone="error" icon={Ban} label="Hidden by support" />}
          {!active && <Tag tone="muted" icon={EyeOff} label="Closed for booking" />}
          {!hasSlots && (
            <Tag tone="warning" icon={Clock} label={hasRules ? 'Needs longer hours' : 'Needs hours'} />
          )}
          {isPayoutAccountMissing && <Tag tone="warning" icon={Landmark} label="Needs payout account" />}
        </Row>
        <Link
          label={hasRules ? 'Edit hours' : 'Set hours'}
          onPress={() => navigation.navigate('Availability', { classId })}
        />
        {isListed && <ShareButton path={`/classes/${classId}`} title={title} tone="neutral" />}
      </Row>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  footer: { paddingTop: 2, paddingBottom: 10 },
  tags: { paddingVertical: 9 },
});
