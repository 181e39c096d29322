// SCAFFOLD
import type { DevServer } from '../devServer.ts';

export async function seedConversations(_server: DevServer): Promise<void> {}
