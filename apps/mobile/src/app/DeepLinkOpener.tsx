import { routes } from '@eightcount/contracts/routes';
import type { Role } from '@eightcount/domain/roles';
import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { shallow } from 'zustand/shallow';
import type { ApiClient } from '../api/apiClient';
import { useApi } from '../data/api';
import { useServices } from '../data/services';
import { useSelectRole, useUser } from '../data/session';
import { openLesson } from '../navigation/openLesson';
import type { StackParams } from '../navigation/params';
import { usePendingLink } from './DeepLinkProvider';
import type { DeepLink } from './deepLinks';

async function fetchDancerId(api: ApiClient, link: DeepLink): Promise<string | undefined> {
  switch (link.screen) {
    case 'Booking':
      return (await api.request(routes.getBooking, { params: { id: link.params.bookingId } })).dancerId;
    case 'Conversation':
      return (await api.request(routes.getConversation, { params: { id: link.params.conversationId } }))
        .dancerId;
    default:
      return undefined;
  }
}

async function findLinkRole(api: ApiClient, link: DeepLink, userId: string): Promise<Role | undefined> {
  if (link.role) return link.role;
  // The screen makes the same request, and shows its error.
  const dancerId = await fetchDancerId(api, link).catch(() => undefined);
  if (!dancerId) return undefined;
  return dancerId === userId ? 'dancer' : 'instructor';
}

/** Opens the pending link's screen, and switches to the user's role in it. */
export function DeepLinkOpener({ navigation }: { navigation: NavigationContainerRef<StackParams> }): null {
  const api = useApi();
  const userId = useUser().id;
  const selectRole = useSelectRole();
  const { sessionStore } = useServices();
  const { link: pendingLink, clearLink } = usePendingLink();

  const openLink = useEffectEvent(async (link: DeepLink) => {
    clearLink();
    if (link.userId && link.userId !== userId) return;

    const route = navigation.getCurrentRoute();
    const isOpen = route?.name === link.screen && shallow<unknown>(route.params, link.params);
    if (link.screen === 'Lesson') openLesson(navigation, link.params);
    else if (!isOpen) navigation.dispatch(StackActions.push(link.screen, link.params));

    const role = await findLinkRole(api, link, userId);
    const currentUser = sessionStore.getState().session?.user;
    if (role && currentUser?.id === userId && currentUser.roles.includes(role)) selectRole(role);
  });

  useEffect(() => {
    if (pendingLink) void openLink(pendingLink);
  }, [pendingLink]);
  return null;
}
