import type { PhotoLibrary } from '../../src/ports/PhotoLibrary';

/** The picker is cancelled until `setPhoto` is called. */
export function createFakePhotoLibrary(): PhotoLibrary & { setPhoto: (photo: Blob) => void } {
  let photo: Blob | null = null;
  return {
    pickPhoto: async () => photo,
    setPhoto(value) {
      photo = value;
    },
  };
}
