import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import type { PhotoUpload } from './usePhotoUpload';

/** Starts `upload`, and shows its progress in place of `label`. */
export function PhotoButton({ label, upload }: { label: string; upload: PhotoUpload }): ReactNode {
  const { progress, submit } = upload;
  return (
    <Button
      label={progress === null ? label : `Uploading ${Math.round(progress * 100)}%`}
      icon={ImagePlus}
      variant="tonal"
      isCompact
      isDisabled={progress !== null}
      onPress={submit}
    />
  );
}
