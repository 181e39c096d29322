import { useInstructorAccount } from '../data/instructorAccount';
import { useStackNavigation } from '../navigation/useStackNavigation';

/** Returns the action of "Create class". It asks for the profile first, which supplies the currency and the zone. */
export function useOpenNewClass(): () => void {
  const navigation = useStackNavigation();
  const { data: account } = useInstructorAccount();
  return () =>
    account?.profile
      ? navigation.navigate('ClassEditor')
      : navigation.navigate('InstructorProfile', { nextScreen: 'ClassEditor' });
}
