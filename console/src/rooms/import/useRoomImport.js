import { MAX_IMPORT_BYTES } from '@botam/domain/roomImport/index.js';
import { api, ApiError } from '../../api/client.js';
import { useApiMutation } from '../../api/useApiMutation.js';

const createFileError = (code) => new ApiError({ code: 'invalid', fields: { file: code } });

/** Copies the file into memory, so that the import sends the previewed bytes even if the file is saved again. */
async function copyFile(file) {
  if (file.size > MAX_IMPORT_BYTES) throw createFileError('file_too_large');
  try {
    return new File([await file.arrayBuffer()], file.name);
  } catch {
    throw createFileError('file_unreadable');
  }
}

async function fetchPreview(selectedFile) {
  const file = await copyFile(selectedFile);
  return { file, ...(await api.postForm('/console/room-imports/preview', { file })) };
}

/** Returns the `preview` and `submission` mutations. After a submission the preview is refreshed. */
export function useRoomImport() {
  // The page shows `preview.error` next to the file, so it needs no notification.
  const preview = useApiMutation(fetchPreview, { onError: () => {} });
  const submission = useApiMutation(
    ({ file, confirmedRows }) =>
      api.postForm('/console/room-imports', { file, confirmedRows: confirmedRows.join(',') }),
    { onSuccess: (result, { file }) => preview.mutate(file) },
  );

  function selectFile(file) {
    submission.reset();
    preview.mutate(file);
  }

  return { preview, submission, selectFile };
}
