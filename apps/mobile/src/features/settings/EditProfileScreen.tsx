import { displayNameSchema, type Photo } from '@eightcount/contracts/users';
import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Avatar } from '../../components/Avatar';
import { DiscardGuard } from '../../components/DiscardGuard';
import { DISPLAY_NAME_FIELD_PROPS } from '../../components/displayNameField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { PhotoButton } from '../../components/PhotoButton';
import { SubmitBar } from '../../components/SubmitBar';
import { usePhotoUpload } from '../../components/usePhotoUpload';
import { useIsUploadingPhoto } from '../../data/photos';
import { useUpdateUser, useUser } from '../../data/session';
import { useExitForm } from '../../navigation/formExit';
import { AppBar } from '../../ui/AppBar';
import { Divider } from '../../ui/Divider';
import { FormTextField } from '../../ui/FormTextField';
import { PageHeading } from '../../ui/Headings';
import { InfoRow } from '../../ui/InfoRow';
import { Link } from '../../ui/Link';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { useFormSubmit } from '../../ui/useSubmit';

const formSchema = z.object({ displayName: displayNameSchema });

export function EditProfileScreen(): ReactNode {
  const exitForm = useExitForm();
  const user = useUser();
  const updateUser = useUpdateUser();
  const isUploadingPhoto = useIsUploadingPhoto();
  // Undefined keeps the current photo, and null removes it.
  const [newPhoto, setNewPhoto] = useState<Photo | null>();
  const photoUpload = usePhotoUpload(setNewPhoto);
  const photoUrl = newPhoto === undefined ? user.photoUrl : newPhoto && newPhoto.url;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: user.displayName },
  });
  const submission = useFormSubmit(form, async ({ displayName }) => {
    await updateUser.mutateAsync({ displayName, photoId: newPhoto && newPhoto.id });
    exitForm();
  });

  return (
    <Screen header={<AppBar />}>
      <ScreenBody
        footer={
          <SubmitBar label="Save profile" submission={submission} isUploadingPhoto={isUploadingPhoto} />
        }
      >
        <PageHeading title="Edit your profile">This is how others see you.</PageHeading>
        <Row gap={20} isWrapping>
          <Avatar user={{ ...user, photoUrl }} size={96} />
          <Column gap={12} align="center">
            <PhotoButton label={photoUrl ? 'Change photo' : 'Add photo'} upload={photoUpload} />
            {photoUrl !== null && <Link label="Remove photo" onPress={() => setNewPhoto(null)} />}
          </Column>
        </Row>
        <ErrorNotice error={photoUpload.error} />
        <FormTextField
          {...DISPLAY_NAME_FIELD_PROPS}
          control={form.control}
          onSubmitEditing={isUploadingPhoto ? undefined : submission.submit}
        />
        <Divider />
        <InfoRow icon={Mail} title={user.email} detail="Only you can see your e-mail address." />
      </ScreenBody>
      <DiscardGuard
        hasChanges={form.formState.isDirty || newPhoto !== undefined}
        isSaving={submission.isPending}
      />
    </Screen>
  );
}
