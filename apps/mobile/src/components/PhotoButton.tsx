import type { Photo } from '@eightcount/contracts/users';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { useUploadPhoto } from '../data/photos';
import { getErrorMessage } from '../format/errorMessages';
import { usePorts } from '../ports/Ports';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useSubmit } from '../ui/useSubmit';

/** Picks a photo and uploads it, showing the progress in place of `label`. */
export function PhotoButton({
  label,
  onUploaded,
}: {
  label: string;
  onUploaded: (photo: Photo) => void;
}): ReactNode {
  const { photoLibrary } = usePorts();
  const uploadPhoto = useUploadPhoto();
  const [progress, setProgress] = useState(0);
  const { submit, error, clearError } = useSubmit(async () => {
    const file = await photoLibrary.pickPhoto();
    if (!file) return;
    setProgress(0);
    onUploaded(await uploadPhoto.mutateAsync({ file, onProgress: setProgress }));
  });

  return (
    <>
      <Button
        label={uploadPhoto.isPending ? `Uploading ${Math.round(progress * 100)}%` : label}
        icon={ImagePlus}
        variant="tonal"
        isCompact
        isDisabled={uploadPhoto.isPending}
        onPress={submit}
      />
      {error && (
        <BottomSheet
          title="The photo wasn’t added"
          onClose={clearError}
          footer={<Button label="OK" onPress={clearError} />}
        >
          <Text color="textSecondary">{getErrorMessage(error)}</Text>
        </BottomSheet>
      )}
    </>
  );
}
