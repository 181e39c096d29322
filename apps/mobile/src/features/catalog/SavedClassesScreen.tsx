import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useSavedClasses } from '../../data/savedClasses';
import { useActiveRole } from '../../data/session';
import type { ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { EmptyState, IconArtwork } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ClassCardList } from './ClassCardList';

export function SavedClassesScreen({ navigation }: ScreenProps<'SavedClasses'>): ReactNode {
  const query = useSavedClasses();
  const hasBrowseTab = useActiveRole() === 'dancer';
  const browseAction = {
    label: 'Browse classes',
    onPress: () => navigation.popTo('Tabs', { screen: 'Browse' }),
  };
  return (
    <Screen header={<AppBar title="Saved classes" />}>
      <ClassCardList
        query={query}
        emptyState={
          <EmptyState
            artwork={<IconArtwork icon={Heart} />}
            title="Nothing saved yet"
            message="Tap the heart on a class to keep it here."
            action={hasBrowseTab ? browseAction : undefined}
          />
        }
      />
    </Screen>
  );
}
