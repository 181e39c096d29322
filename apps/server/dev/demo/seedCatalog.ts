import { classInputSchema, type DanceClass } from '@eightcount/contracts/classes';
import { MINUTE_MS } from '@eightcount/domain/durations';
import { saveAvailability } from '../../src/modules/availability/saveAvailability.ts';
import { createClass } from '../../src/modules/classes/createClass.ts';
import { saveInstructorProfile } from '../../src/modules/classes/saveInstructorProfile.ts';
import { savePayoutAccount } from '../../src/modules/instructors/savePayoutAccount.ts';
import type { DevDependencies } from '../devDependencies.ts';
import { createDemoUser } from './accounts.ts';
import demoClasses from './classes.json' with { type: 'json' };
import { DEMO_INSTRUCTORS, type DemoInstructor } from './instructors.ts';

async function createDemoInstructor(
  dependencies: DevDependencies,
  instructor: DemoInstructor,
): Promise<DemoInstructor & { id: string }> {
  const { email, displayName, bio, studioName, timeZone, currency, languages } = instructor;
  const actorId = await createDemoUser(dependencies, instructor, 'instructor');
  const styleIds = demoClasses
    .filter(({ instructorEmail }) => instructorEmail === email)
    .map(({ styleId }) => styleId);
  await saveInstructorProfile(dependencies, {
    actorId,
    bio,
    studioName,
    timeZone,
    currency,
    languages,
    styleIds,
  });
  await savePayoutAccount(dependencies, {
    actorId,
    holderName: displayName,
    accountReference: 'DEMO 0000 5678',
  });
  return { ...instructor, id: actorId };
}

/** Creates the demo instructors with their classes and weekly rules. */
export async function seedCatalog(dependencies: DevDependencies): Promise<DanceClass[]> {
  const instructors = await Promise.all(
    DEMO_INSTRUCTORS.map((instructor) => createDemoInstructor(dependencies, instructor)),
  );

  const classes: DanceClass[] = [];
  for (const demoClass of demoClasses) {
    const instructor = instructors.find(({ email }) => email === demoClass.instructorEmail);
    if (!instructor) throw new Error(`instructorEmail ${demoClass.instructorEmail} is not a demo instructor`);

    dependencies.clock.advance(MINUTE_MS);
    const danceClass = await createClass(dependencies, {
      ...classInputSchema.parse({ ...demoClass, active: true }),
      actorId: instructor.id,
    });
    const rules = instructor.windows.flatMap(({ weekdays, ...times }) =>
      weekdays.map((weekday) => ({ weekday, ...times })),
    );
    await saveAvailability(dependencies, { actorId: instructor.id, classId: danceClass.id, rules });
    classes.push(danceClass);
  }
  return classes;
}
