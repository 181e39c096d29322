import type { OwnedClass } from '@eightcount/contracts/availability';
import type { DanceStyle } from '@eightcount/contracts/classes';
import type { InstructorProfile } from '@eightcount/contracts/instructors';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DiscardGuard } from '../../components/DiscardGuard';
import { SubmitBar } from '../../components/SubmitBar';
import { useCreateClass, useDeleteClass, useUpdateClass } from '../../data/classes';
import { createClientId } from '../../data/createClientId';
import { useIsUploadingPhoto } from '../../data/photos';
import { useExitForm } from '../../navigation/formExit';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { ScreenBody } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { useFormSubmit } from '../../ui/useSubmit';
import { ClassFields } from './ClassFields';
import { createClassFormSchema, getInitialValues } from './classFormSchema';
import { CoverField } from './CoverField';
import { DeactivationNotice, DeleteClassSheet } from './DeleteClassSheet';

interface ClassFormProps {
  /** Without it, the form creates a class. */
  initialClass: OwnedClass | undefined;
  profile: InstructorProfile;
  danceStyles: DanceStyle[];
}

export function ClassForm({ initialClass, profile, danceStyles }: ClassFormProps): ReactNode {
  const exitForm = useExitForm();
  const createClass = useCreateClass();
  const updateClass = useUpdateClass();
  const deleteClass = useDeleteClass();
  const isUploadingPhoto = useIsUploadingPhoto();
  // A deleted class leaves the list before this screen closes.
  const [danceClass] = useState(initialClass);
  const [idempotencyKey] = useState(createClientId);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  const initialStyleId = danceClass?.styleId ?? profile.styleIds[0];
  const form = useForm({
    resolver: zodResolver(createClassFormSchema(profile.currency)),
    defaultValues: getInitialValues(danceClass, danceStyles.find(({ id }) => id === initialStyleId) ?? null),
  });
  const submission = useFormSubmit(form, async (fields) => {
    if (danceClass) {
      await updateClass.mutateAsync({ ...fields, id: danceClass.id });
      exitForm();
    } else {
      const { id } = await createClass.mutateAsync({ ...fields, idempotencyKey });
      exitForm(StackActions.replace('Availability', { classId: id }));
    }
  });

  async function confirmDeletion(classId: string): Promise<void> {
    const { isDeleted } = await deleteClass.mutateAsync(classId);
    if (isDeleted) exitForm();
    else form.resetField('active', { defaultValue: false });
  }

  return (
    <ScreenBody
      gap={16}
      footer={
        <SubmitBar
          label={danceClass ? 'Save changes' : 'Save and set hours'}
          offlineAction="save"
          submission={submission}
          isUploadingPhoto={isUploadingPhoto}
          fieldErrors={form.formState.errors}
        >
          <DeactivationNotice deletion={deleteClass.data} onDismiss={deleteClass.reset} />
        </SubmitBar>
      }
    >
      <CoverField control={form.control} initialUrl={danceClass?.coverUrl ?? null} />
      <ClassFields control={form.control} profile={profile} danceStyles={danceStyles} />
      {danceClass && (
        <Column>
          <Divider />
          <ListRow
            icon={Trash}
            label="Delete this class"
            variant="destructive"
            onPress={() => setIsDeleteSheetOpen(true)}
          />
          {isDeleteSheetOpen && (
            <DeleteClassSheet
              classTitle={danceClass.title}
              onConfirm={() => confirmDeletion(danceClass.id)}
              onClose={() => setIsDeleteSheetOpen(false)}
            />
          )}
        </Column>
      )}
      <DiscardGuard hasChanges={form.formState.isDirty} isSaving={submission.isPending} />
    </ScreenBody>
  );
}
