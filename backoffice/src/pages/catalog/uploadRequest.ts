import {MINUTE_MS, UPLOAD_FIELD_NAME} from '@cartpenny/domain';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export async function createUploadRequest(
  file: File,
  maxByteSize: number,
): Promise<{formData: FormData; timeoutMs: number}> {
  if (file.size > maxByteSize) {
    throw new Error(
      `${file.name} is over the limit of ${maxByteSize / 2 ** 20} MB.`,
    );
  }
  // A browser cannot read a file that was saved again after it was chosen, and an upload would report that as a network error.
  const bytes = await file.arrayBuffer().catch(() => {
    throw new Error(`${file.name} has changed. Choose it again.`);
  });
  const formData = new FormData();
  formData.append(UPLOAD_FIELD_NAME, new Blob([bytes]));
  return {formData, timeoutMs: UPLOAD_TIMEOUT_MS};
}
