export const UNKNOWN_MIME_TYPE = 'application/octet-stream';

const MIME_TYPES_BY_EXTENSION = new Map([
  ['.pdf', 'application/pdf'],
  ['.eml', 'message/rfc822'],
  ['.html', 'text/html'],
  ['.htm', 'text/html'],
  ['.txt', 'text/plain'],
  ['.jpg', 'image/jpeg'],
  ['.jpeg', 'image/jpeg'],
  ['.png', 'image/png'],
  ['.webp', 'image/webp'],
  ['.heic', 'image/heic'],
  ['.heif', 'image/heif'],
]);

export const DOCUMENT_EXTENSIONS = [...MIME_TYPES_BY_EXTENSION.keys()];

/** Prefers the extension's type, because sources often report a generic `reportedType`. */
export function resolveMimeType(
  fileName: string,
  reportedType?: string | null,
): string {
  const extension = fileName.slice(fileName.lastIndexOf('.')).toLowerCase();
  return (
    MIME_TYPES_BY_EXTENSION.get(extension) ??
    (reportedType || UNKNOWN_MIME_TYPE)
  );
}
