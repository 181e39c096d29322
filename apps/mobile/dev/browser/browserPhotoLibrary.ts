import type { PhotoLibrary } from '../../src/ports/PhotoLibrary';

export const browserPhotoLibrary: PhotoLibrary = {
  pickPhoto: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
      input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
      input.click();
    }),
};
