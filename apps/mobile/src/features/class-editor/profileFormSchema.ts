import {
  instructorInputSchema,
  type InstructorInput,
  type InstructorProfile,
} from '@eightcount/contracts/instructors';
import { currencySchema } from '@eightcount/contracts/primitives';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import type { LocaleSettings } from '../../ports/Localization';

/** `studioName` is null for an independent instructor. */
export const profileFormSchema = instructorInputSchema.refine(({ studioName }) => studioName !== '', {
  path: ['studioName'],
  error: 'Enter your studio’s name',
});

type ProfileFormValues = z.input<typeof profileFormSchema>;

export type ProfileFormControl = Control<ProfileFormValues, unknown, InstructorInput>;

/** A new profile starts with the device's zone, and the first of its currencies that is supported. */
export function getInitialValues(
  profile: InstructorProfile | null,
  locale: LocaleSettings,
): ProfileFormValues {
  if (profile) {
    const { bio, styleIds, studioName, timeZone, currency, languages } = profile;
    return { bio, styleIds, studioName, timeZone, currency, languages };
  }
  const [currency = 'USD'] = locale.currencies.flatMap((code) => currencySchema.safeParse(code).data ?? []);
  return { bio: '', styleIds: [], studioName: null, timeZone: locale.timeZone, currency, languages: ['en'] };
}
