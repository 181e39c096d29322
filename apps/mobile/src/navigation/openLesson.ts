import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

interface Navigator {
  getState: () => NavigationState | undefined;
  dispatch: (action: NavigationAction) => void;
}

/** Keeps one Lesson screen in the stack, because a second one would take the camera and the audio session. */
export function openLesson(navigation: Navigator, params: { bookingId: string }): void {
  const openRoute = navigation.getState()?.routes.find(({ name }) => name === 'Lesson');
  if (!openRoute) return navigation.dispatch(CommonActions.navigate('Lesson', params));

  navigation.dispatch(StackActions.popTo('Lesson', openRoute.params));
  // A running call asks before it is replaced.
  if (!shallow(openRoute.params, params)) navigation.dispatch(StackActions.replace('Lesson', params));
}
