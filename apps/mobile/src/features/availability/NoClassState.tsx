import type { ReactNode } from 'react';
import { CoverArtwork } from '../../components/Cover';
import { useOpenNewClass } from '../../components/useOpenNewClass';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { EmptyState } from '../../ui/EmptyState';

export function NoClassState(): ReactNode {
  const navigation = useStackNavigation();
  const openNewClass = useOpenNewClass();

  function handleCreateClass(): void {
    // The class editor continues to an Availability screen of its own.
    navigation.goBack();
    openNewClass();
  }

  return (
    <EmptyState
      artwork={<CoverArtwork styleId="contemporary" />}
      title="Start with a class"
      message="Each class has its own weekly hours. Create one, then choose when you teach it."
      action={{ label: 'Create class', onPress: handleCreateClass }}
    />
  );
}
