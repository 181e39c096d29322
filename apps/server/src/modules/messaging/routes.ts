import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { getConversation } from './getConversation.ts';
import { listConversationBookings } from './listConversationBookings.ts';
import { listConversations } from './listConversations.ts';
import { listMessages } from './listMessages.ts';
import { markConversationRead } from './markConversationRead.ts';
import { sendMessage } from './sendMessage.ts';
import { startConversation } from './startConversation.ts';

export function registerMessagingRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.listConversations, ({ actorId, query }) =>
    listConversations(dependencies, { ...query, actorId }),
  );
  router.add(routes.startConversation, ({ actorId, body }) =>
    startConversation(dependencies, { ...body, actorId }),
  );
  router.add(routes.getConversation, ({ actorId, params }) =>
    getConversation(dependencies, { actorId, conversationId: params.id }),
  );
  router.add(routes.listMessages, ({ actorId, params, query }) =>
    listMessages(dependencies, { ...query, actorId, conversationId: params.id }),
  );
  router.add(routes.sendMessage, ({ actorId, params, body }) =>
    sendMessage(dependencies, { ...body, actorId, conversationId: params.id }),
  );
  router.add(routes.markConversationRead, ({ actorId, params, body }) =>
    markConversationRead(dependencies, { ...body, actorId, conversationId: params.id }),
  );
  router.add(routes.listConversationBookings, ({ actorId, params, query }) =>
    listConversationBookings(dependencies, { ...query, actorId, conversationId: params.id }),
  );
}
