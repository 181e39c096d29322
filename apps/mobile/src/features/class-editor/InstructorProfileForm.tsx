import type { DanceStyle } from '@eightcount/contracts/classes';
import type { InstructorProfile } from '@eightcount/contracts/instructors';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Avatar } from '../../components/Avatar';
import { DiscardGuard } from '../../components/DiscardGuard';
import { SubmitBar } from '../../components/SubmitBar';
import { useSaveInstructorProfile } from '../../data/instructorAccount';
import { useLocale } from '../../data/locale';
import { useUser } from '../../data/session';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { FormTextField } from '../../ui/FormTextField';
import { PageHeading } from '../../ui/Headings';
import { Link } from '../../ui/Link';
import { ScreenBody } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useFormSubmit } from '../../ui/useSubmit';
import { CurrencyField, LanguagesField, StudioField, StylesField, TimeZoneField } from './ProfileFields';
import { getInitialValues, profileFormSchema } from './profileFormSchema';

interface InstructorProfileFormProps {
  profile: InstructorProfile | null;
  danceStyles: DanceStyle[];
  submitLabel: string;
  onSaved: () => void;
}

function PublicPageRow({ isPublished }: { isPublished: boolean }): ReactNode {
  const navigation = useStackNavigation();
  const user = useUser();
  return (
    <Row gap={14}>
      <Avatar user={user} size={56} />
      <Column flex={1} gap={2} align="flex-start">
        <Text variant="title">{user.displayName}</Text>
        {isPublished ? (
          <Link
            label="View your public page"
            onPress={() => navigation.navigate('Instructor', { instructorId: user.id })}
          />
        ) : (
          <Link
            label="Link a payout account to go public"
            onPress={() => navigation.navigate('PayoutSetup')}
          />
        )}
      </Column>
    </Row>
  );
}

export function InstructorProfileForm({
  profile,
  danceStyles,
  submitLabel,
  onSaved,
}: InstructorProfileFormProps): ReactNode {
  const locale = useLocale();
  const saveProfile = useSaveInstructorProfile();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: getInitialValues(profile, locale),
  });
  const submission = useFormSubmit(form, async (fields) => {
    await saveProfile.mutateAsync(fields);
    onSaved();
  });
  const { control } = form;

  return (
    <ScreenBody
      footer={
        <SubmitBar
          label={submitLabel}
          offlineAction="save"
          submission={submission}
          fieldErrors={form.formState.errors}
        />
      }
    >
      {profile ? (
        <PublicPageRow isPublished={profile.published} />
      ) : (
        <PageHeading title="Introduce yourself">Dancers see this beside your classes.</PageHeading>
      )}
      <StudioField control={control} />
      <FormTextField
        control={control}
        name="bio"
        label="About you"
        placeholder="Where you trained, and how you teach"
        multiline
      />
      <StylesField control={control} danceStyles={danceStyles} />
      <LanguagesField control={control} />
      <TimeZoneField control={control} />
      <CurrencyField control={control} isLocked={profile?.isCurrencyLocked ?? false} />
      <DiscardGuard hasChanges={form.formState.isDirty} isSaving={submission.isPending} />
    </ScreenBody>
  );
}
