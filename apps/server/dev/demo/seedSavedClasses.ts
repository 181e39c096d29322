import type { DanceClass } from '@eightcount/contracts/classes';
import { SECOND_MS } from '@eightcount/domain/durations';
import { addSavedClass } from '../../src/modules/catalog/addSavedClass.ts';
import type { DevDependencies } from '../devDependencies.ts';
import { getDemoUserId } from './accounts.ts';
import { DEMO_DANCER_EMAIL } from './credentials.ts';

const SAVED_TITLES = ['Salsa On2 from step one', 'Contemporary floorwork', 'Flamenco footwork'];

export async function seedSavedClasses(dependencies: DevDependencies, classes: DanceClass[]): Promise<void> {
  const actorId = await getDemoUserId(dependencies, DEMO_DANCER_EMAIL);
  for (const danceClass of classes.filter(({ title }) => SAVED_TITLES.includes(title)).reverse()) {
    dependencies.clock.advance(SECOND_MS);
    await addSavedClass(dependencies, { actorId, classId: danceClass.id });
  }
}
