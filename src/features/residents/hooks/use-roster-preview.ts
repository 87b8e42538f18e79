import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { ApiError, type Schemas, useApi } from '../../../api';
import type { PickedFile } from '../../../services';
import { MAX_ROSTER_BYTES } from '../roster-file';

export function useRosterPreview(): UseMutationResult<
  Schemas['RosterPreview'],
  Error,
  PickedFile
> {
  const api = useApi();

  return useMutation({
    mutationFn: async (file) => {
      if (file.sizeBytes > MAX_ROSTER_BYTES) {
        throw new ApiError(
          'payload_too_large',
          `sizeBytes (${file.sizeBytes}) exceeds ${MAX_ROSTER_BYTES}`,
        );
      }
      const bytes = await file.readBytes();
      return api.post('/invites/preview', {
        // OpenAPI types a binary body as a string; the serializer supplies the bytes.
        body: file.name,
        bodySerializer: () => bytes,
        headers: { 'Content-Type': 'application/octet-stream' },
      });
    },
  });
}
