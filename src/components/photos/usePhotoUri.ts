import {useCallback} from 'react';
import {useAccountScope} from '../../context/RuntimeContext';
import {useAsyncValue, type AsyncValue} from '../../hooks/useAsyncValue';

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

/** Resolves a photo to a URI for `<Image>`, or to null if its file is missing. An uploaded one is downloaded once. */
export function usePhotoUri({
  uri,
  path,
  key,
  ticketToken,
}: PhotoSource): AsyncValue<string | null> {
  const {device, media} = useAccountScope().services;
  return useAsyncValue(
    useCallback(async () => {
      if (uri) {
        return uri;
      }
      if (path) {
        return device.files.getFileUri(path);
      }
      return key ? media.getImageUri(key, ticketToken) : null;
    }, [device, key, media, path, ticketToken, uri]),
  );
}
