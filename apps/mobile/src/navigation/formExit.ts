import {
  StackActions,
  useRoute,
  type NavigationAction,
  type StackActionType,
} from '@react-navigation/native';
import { useStackNavigation } from './useStackNavigation';

/** Returns whether `action` comes from `useExitForm`. */
export function isFormExit(action: NavigationAction): boolean {
  return 'isFormExit' in action;
}

/**
 * Returns the function that closes the form's screen after a save, or applies another `action` to it. Unlike `goBack`,
 * it acts on that screen even if a link has opened another one, and does nothing if the user has left.
 */
export function useExitForm(): (action?: StackActionType) => void {
  const navigation = useStackNavigation();
  const routeKey = useRoute().key;
  return (action = StackActions.pop()) => {
    const stack = navigation.getState();
    const exitAction = { ...action, source: routeKey, target: stack.key, isFormExit: true };
    if (stack.routes.some(({ key }) => key === routeKey)) navigation.dispatch(exitAction);
  };
}
