import { routes } from '@eightcount/contracts/routes';
import type { Photo } from '@eightcount/contracts/users';
import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Upload } from '../ports/Network';
import { useApi } from './api';
import { useServices } from './services';

const UPLOAD_KEY = ['photoUpload'];

export function useIsUploadingPhoto(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_KEY }) > 0;
}

export function useUploadPhoto(): UseMutationResult<Photo, Error, Pick<Upload, 'file' | 'onProgress'>> {
  const api = useApi();
  const { httpClient } = useServices();
  return useMutation({
    mutationKey: UPLOAD_KEY,
    mutationFn: (upload) =>
      api.withAccessToken((accessToken) => httpClient.uploadFile(routes.uploadPhoto, upload, accessToken)),
  });
}
