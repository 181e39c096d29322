import type { PushPayload } from '@eightcount/contracts/pushPayloads';
import { getOtherRole } from '@eightcount/domain/roles';
import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { applyLessonPush } from '../data/lessonReminders';
import { useUser } from '../data/session';
import type { StackParams } from '../navigation/params';
import type { Push } from '../ports/Notifications';
import { usePorts } from '../ports/Ports';

function isMessageOnScreen(payload: PushPayload, route: Route<string> | undefined): boolean {
  if (payload.type !== 'message_received' || route?.name !== 'Conversation') return false;
  const params = route.params as StackParams['Conversation'];
  return 'conversationId' in params
    ? params.conversationId === payload.conversationId
    : params[`${getOtherRole(payload.role)}Id`] === payload.senderId;
}

/** Shows the signed-in user's pushes that arrive while the app is open. */
export function useForegroundPushes(): void {
  const ports = usePorts();
  const userId = useUser().id;
  const navigation = use(NavigationContainerRefContext);

  useEffect(() => {
    async function handlePush(push: Push): Promise<void> {
      if (push.data.userId !== userId) return;
      if ('title' in push && !isMessageOnScreen(push.data, navigation?.getCurrentRoute())) {
        await ports.notifications.showNotification(push);
      }
      await applyLessonPush(ports, push.data);
    }
    return ports.notifications.subscribeToForegroundPushes((push) =>
      handlePush(push).catch(ports.errorReporter.report),
    );
  }, [navigation, ports, userId]);
}
