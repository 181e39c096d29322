import type { Photo } from '@eightcount/contracts/users';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Cover } from '../../components/Cover';
import { ErrorNotice } from '../../components/ErrorNotice';
import { PhotoButton } from '../../components/PhotoButton';
import { usePhotoUpload } from '../../components/usePhotoUpload';
import { Link } from '../../ui/Link';
import { Column, Row } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';
import type { ClassFormControl } from './classFormSchema';

export function CoverField({
  control,
  initialUrl,
}: {
  control: ClassFormControl;
  initialUrl: string | null;
}): ReactNode {
  const { field } = useController({ control, name: 'coverPhotoId' });
  const danceStyle = useWatch({ control, name: 'danceStyle' });
  const [coverUrl, setCoverUrl] = useState(initialUrl);
  const photoUpload = usePhotoUpload(setPhoto);

  function setPhoto(photo: Photo | null): void {
    field.onChange(photo && photo.id);
    setCoverUrl(photo && photo.url);
  }

  return (
    <>
      <Row gap={14}>
        <Cover styleId={danceStyle?.id ?? ''} coverUrl={coverUrl} size={60} style={styles.cover} />
        <Row flex={1} gap={6} isWrapping>
          <Column flex={1} align="flex-start" style={styles.caption}>
            <Text variant="bodyStrong">Cover</Text>
            {coverUrl ? (
              <Link label="Remove photo" onPress={() => setPhoto(null)} />
            ) : (
              <SecondaryText numberOfLines={2}>{danceStyle?.name ?? 'Our'} artwork</SecondaryText>
            )}
          </Column>
          <PhotoButton label={coverUrl ? 'Change' : 'Add photo'} upload={photoUpload} />
        </Row>
      </Row>
      <ErrorNotice error={photoUpload.error} />
    </>
  );
}

const styles = StyleSheet.create({ cover: { width: 90 }, caption: { minWidth: 96 } });
