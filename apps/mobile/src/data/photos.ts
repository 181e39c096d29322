import { routes } from '@eightcount/contracts/routes';
import type { Photo } from '@eightcount/contracts/users';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Upload } from '../ports/Network';
import { useApi } from './api';
import { useServices } from './services';

export function useUploadPhoto(): UseMutationResult<Photo, Error, Pick<Upload, 'file' | 'onProgress'>> {
  const api = useApi();
  const { httpClient } = useServices();
  return useMutation({
    mutationFn: (upload) =>
      api.withAccessToken((accessToken) => httpClient.uploadFile(routes.uploadPhoto, upload, accessToken)),
  });
}
