import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormSkeleton } from '../../components/FormSkeleton';
import { QueryView } from '../../components/QueryView';
import { ShareButton } from '../../components/ShareButton';
import { useMyStyles } from '../../data/classes';
import { useInstructorAccount } from '../../data/instructorAccount';
import { combineQueries } from '../../data/queryState';
import { useUser } from '../../data/session';
import { useExitForm } from '../../navigation/formExit';
import type { ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { Screen } from '../../ui/Screen';
import { InstructorProfileForm } from './InstructorProfileForm';

export function InstructorProfileScreen({ route }: ScreenProps<'InstructorProfile'>): ReactNode {
  const nextScreen = route.params?.nextScreen;
  const exitForm = useExitForm();
  const user = useUser();
  const query = combineQueries({ account: useInstructorAccount(), danceStyles: useMyStyles() });
  const isPublished = query.data?.account.profile?.published;
  return (
    <Screen
      header={
        <AppBar
          title="Instructor profile"
          actions={isPublished && <ShareButton path={`/instructors/${user.id}`} title={user.displayName} />}
        />
      }
    >
      <QueryView query={query} skeleton={<FormSkeleton fieldCount={5} />}>
        {({ account, danceStyles }) => (
          <InstructorProfileForm
            profile={account.profile}
            danceStyles={danceStyles}
            submitLabel={nextScreen ? 'Save and continue' : 'Save profile'}
            onSaved={() => exitForm(nextScreen && StackActions.replace(nextScreen))}
          />
        )}
      </QueryView>
    </Screen>
  );
}
