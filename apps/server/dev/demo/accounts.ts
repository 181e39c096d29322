import type { Role } from '@eightcount/domain/roles';
import { hash } from '@node-rs/argon2';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import type { Dependencies } from '../../src/dependencies.ts';
import { savePasswordHash } from '../../src/modules/auth/queries.ts';
import { findUserIdByEmail, insertUser } from '../../src/modules/users/queries.ts';
import { storePhoto } from '../../src/modules/users/storePhoto.ts';
import { updateUser } from '../../src/modules/users/updateUser.ts';
import { DEMO_PASSWORD } from './credentials.ts';

export interface DemoUser {
  email: string;
  displayName: string;
  timeZone: string;
  avatarName?: string;
}

const passwordHash = await hash(DEMO_PASSWORD);

async function storeAvatar(dependencies: Dependencies, actorId: string, avatarName: string): Promise<string> {
  const svg = await readFile(join(import.meta.dirname, 'avatars', `${avatarName}.svg`));
  return storePhoto(dependencies, { actorId, image: await sharp(svg).resize(320).png().toBuffer() });
}

export async function createDemoUser(
  dependencies: Dependencies,
  { email, displayName, timeZone, avatarName }: DemoUser,
  role: Role,
): Promise<string> {
  const actorId = await dependencies.database.transaction().execute(async (transaction) => {
    const userId = await insertUser(transaction, email, dependencies.clock.now());
    await savePasswordHash(transaction, userId, passwordHash);
    return userId;
  });
  const photoId = avatarName ? await storeAvatar(dependencies, actorId, avatarName) : null;
  await updateUser(dependencies, { actorId, displayName, timeZone, roles: [role], photoId });
  return actorId;
}

export async function getDemoUserId({ database }: Dependencies, email: string): Promise<string> {
  const userId = await findUserIdByEmail(database, email);
  if (!userId) throw new Error(`email ${email} is not a demo account`);
  return userId;
}
