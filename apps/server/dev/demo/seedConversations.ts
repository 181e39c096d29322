import { addMs, MINUTE_MS } from '@eightcount/domain/durations';
import { getOtherRole } from '@eightcount/domain/roles';
import { listConversationBookings } from '../../src/modules/messaging/listConversationBookings.ts';
import { markConversationRead } from '../../src/modules/messaging/markConversationRead.ts';
import { sendMessage } from '../../src/modules/messaging/sendMessage.ts';
import { startConversation } from '../../src/modules/messaging/startConversation.ts';
import type { DevDependencies } from '../devDependencies.ts';
import { getDemoUserId } from './accounts.ts';
import { DEMO_CONVERSATIONS, type DemoConversation } from './conversations.ts';

const MESSAGE_INTERVAL_MS = 22 * MINUTE_MS;

async function seedConversation(
  dependencies: DevDependencies,
  { emails, ageMs, isUnread, messages }: DemoConversation,
  now: Date,
): Promise<void> {
  const dancerId = await getDemoUserId(dependencies, emails.dancer);
  const instructorId = await getDemoUserId(dependencies, emails.instructor);
  const { id: conversationId } = await startConversation(dependencies, {
    actorId: dancerId,
    dancerId,
    instructorId,
  });
  const inputByRole = {
    dancer: { actorId: dancerId, conversationId },
    instructor: { actorId: instructorId, conversationId },
  };
  const [booking] = (await listConversationBookings(dependencies, inputByRole.dancer)).items;

  dependencies.clock.freeze(addMs(now, -ageMs - messages.length * MESSAGE_INTERVAL_MS));
  for (const [index, { sender, text, hasBookingCard }] of messages.entries()) {
    dependencies.clock.advance(MESSAGE_INTERVAL_MS);
    const { sequence } = await sendMessage(dependencies, {
      ...inputByRole[sender],
      clientMessageId: `demo-${index}`,
      text,
      attachment: hasBookingCard && booking ? { type: 'booking', bookingId: booking.id } : null,
    });
    if (!isUnread || sequence < messages.length) {
      await markConversationRead(dependencies, { ...inputByRole[getOtherRole(sender)], sequence });
    }
  }
}

/** Creates the demo conversations, which end before the clock's time. Moves the clock. */
export async function seedConversations(dependencies: DevDependencies): Promise<void> {
  const now = dependencies.clock.now();
  for (const conversation of DEMO_CONVERSATIONS) await seedConversation(dependencies, conversation, now);
}
