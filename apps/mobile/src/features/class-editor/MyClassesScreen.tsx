import type { OwnedClass } from '@eightcount/contracts/availability';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../components/PagedList';
import { useOpenNewClass } from '../../components/useOpenNewClass';
import { useDeleteClass, useMyClasses } from '../../data/classes';
import { useInstructorAccount } from '../../data/instructorAccount';
import type { ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { InfoRow } from '../../ui/InfoRow';
import { Screen } from '../../ui/Screen';
import { ListSkeleton } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { RADII, SCREEN_PADDING } from '../../ui/theme/metrics';
import { DeactivationNotice, DeleteClassSheet } from './DeleteClassSheet';
import { MyClassesEmptyState } from './MyClassesEmptyState';
import { OwnedClassRow } from './OwnedClassRow';

export function MyClassesScreen({ navigation }: ScreenProps<'MyClasses'>): ReactNode {
  const classesQuery = useMyClasses();
  const isPayoutAccountMissing = useInstructorAccount().data?.payoutAccount === null;
  const openNewClass = useOpenNewClass();
  const deleteClass = useDeleteClass();
  const [classToDelete, setClassToDelete] = useState<OwnedClass>();

  return (
    <Screen header={<AppBar title="My classes" />}>
      <Column flex={1}>
        <PagedList
          query={classesQuery}
          renderItem={(danceClass, previousClass) => (
            <Column gap={16}>
              {previousClass && <Divider />}
              <OwnedClassRow
                danceClass={danceClass}
                isPayoutAccountMissing={isPayoutAccountMissing}
                onDelete={setClassToDelete}
              />
            </Column>
          )}
          extraData={isPayoutAccountMissing}
          estimatedItemSize={132}
          skeleton={<ListSkeleton imageSize={64} imageRadius={RADII.medium} />}
          emptyState={<MyClassesEmptyState />}
          offlineDetail="Connect to change your classes."
        />
      </Column>
      {isPayoutAccountMissing && (
        <Column gap={14} style={styles.payoutPrompt}>
          <Divider />
          <InfoRow
            icon={Landmark}
            title="Link a payout account"
            detail="Needed before a class goes live"
            action={{ label: 'Set up', onPress: () => navigation.navigate('PayoutSetup') }}
          />
        </Column>
      )}
      <BottomBar notice={<DeactivationNotice deletion={deleteClass.data} onDismiss={deleteClass.reset} />}>
        <Button label="Create class" icon={Plus} onPress={openNewClass} />
      </BottomBar>
      {classToDelete && (
        <DeleteClassSheet
          classTitle={classToDelete.title}
          onConfirm={() => deleteClass.mutateAsync(classToDelete.id)}
          onClose={() => setClassToDelete(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ payoutPrompt: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 14 } });
