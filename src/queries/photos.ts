import {useQuery} from '@tanstack/react-query';
import {useServices} from '../context/RuntimeContext';
import type {AccountServices} from '../services/accountServices';

/** Where a photo is. The first of `uri`, `path` and `key` that is set is used. */
export interface PhotoSource {
  /** A temporary image from the camera or the library. */
  uri?: string;
  /** A path that `MediaService.savePhoto` returned. */
  path?: string | null;
  /** The media key of an uploaded image. */
  key?: string | null;
  /** Lets a guest read their ticket's image. */
  ticketToken?: string;
}

async function resolvePhotoUri(
  {device, media}: AccountServices,
  {uri, path, key, ticketToken}: PhotoSource,
): Promise<string | null> {
  if (uri) {
    return uri;
  }
  if (path) {
    return device.files.getFileUri(path);
  }
  return key ? media.getImageUri(key, ticketToken) : null;
}

/**
 * Resolves each photo to a URI for `<Image>`, or to null if it cannot be read.
 * The result is undefined until all have settled. An uploaded photo is downloaded once.
 */
export function usePhotoUris(
  sources: PhotoSource[],
): (string | null)[] | undefined {
  const services = useServices();
  return useQuery({
    queryKey: [
      'photo-uris',
      sources.map(({uri, path, key, ticketToken}) => [
        uri,
        path,
        key,
        ticketToken,
      ]),
    ],
    queryFn: () =>
      Promise.all(
        sources.map(source =>
          resolvePhotoUri(services, source).catch(() => null),
        ),
      ),
  }).data;
}

export function usePhotoUri(source: PhotoSource): string | null | undefined {
  return usePhotoUris([source])?.[0];
}
