import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactNode } from 'react';
import { FormSkeleton } from '../../components/FormSkeleton';
import { QueryView } from '../../components/QueryView';
import { useMyClasses, useMyStyles } from '../../data/classes';
import { useInstructorAccount } from '../../data/instructorAccount';
import { combineQueries } from '../../data/queryState';
import type { ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { EmptyState, IconArtwork } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ClassForm } from './ClassForm';

export function ClassEditorScreen({ navigation, route }: ScreenProps<'ClassEditor'>): ReactNode {
  const classId = route.params?.classId;
  const query = combineQueries({
    account: useInstructorAccount(),
    classes: useMyClasses(),
    danceStyles: useMyStyles(),
  });
  return (
    <Screen header={<AppBar title={classId ? 'Edit class' : 'New class'} backIcon="close" />}>
      <QueryView query={query} skeleton={<FormSkeleton fieldCount={5} />}>
        {({ account, classes, danceStyles }) =>
          account.profile ? (
            <ClassForm
              initialClass={classes.find(({ id }) => id === classId)}
              profile={account.profile}
              danceStyles={danceStyles}
            />
          ) : (
            <EmptyState
              artwork={<IconArtwork icon={UserRoundPen} />}
              title="Your profile comes first"
              message="It sets the currency and the time zone of your classes."
              action={{
                label: 'Set up profile',
                onPress: () => navigation.replace('InstructorProfile', { nextScreen: 'ClassEditor' }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
