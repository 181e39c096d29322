// SCAFFOLD
import type { DevServer } from '../devServer.ts';

export async function seedJoinableLesson(_server: DevServer): Promise<void> {}
