import type { Photo } from '@eightcount/contracts/users';
import { useState } from 'react';
import { useUploadPhoto } from '../data/photos';
import { usePorts } from '../ports/Ports';
import { useSubmit, type Submission } from '../ui/useSubmit';

export interface PhotoUpload extends Submission {
  /** From 0 to 1 during the upload, and null otherwise. */
  progress: number | null;
}

/** Picks a photo and uploads it. Show its error inline: iOS refuses a sheet while the picker is closing. */
export function usePhotoUpload(onUploaded: (photo: Photo) => void): PhotoUpload {
  const { photoLibrary } = usePorts();
  const uploadPhoto = useUploadPhoto();
  const [progress, setProgress] = useState(0);
  const submission = useSubmit(async () => {
    const file = await photoLibrary.pickPhoto();
    if (!file) return;
    setProgress(0);
    onUploaded(await uploadPhoto.mutateAsync({ file, onProgress: setProgress }));
  });
  return { ...submission, progress: uploadPhoto.isPending ? progress : null };
}
