import type { DanceClass } from '@eightcount/contracts/classes';
import type { ReactNode } from 'react';
import { ClassRow } from '../../components/ClassRow';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { SectionHeading } from '../../ui/Headings';
import { Column } from '../../ui/Stack';
import { SecondaryText } from '../../ui/Text';

export function ClassRowSection({ title, classes }: { title: string; classes: DanceClass[] }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Column gap={12}>
      <SectionHeading title={title} />
      {classes.length === 0 && <SecondaryText>No classes right now. Check back soon.</SecondaryText>}
      {classes.map((danceClass) => (
        <ClassRow
          key={danceClass.id}
          danceClass={danceClass}
          onPress={() => navigation.navigate('Class', { classId: danceClass.id })}
        />
      ))}
    </Column>
  );
}
