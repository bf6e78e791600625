import {uniqBy} from 'es-toolkit/array/uniqBy';
import type {ItemFields, ItemVersions, ListItem} from './list';
import type {ListOperation} from './operation';

/** Bounds a version vector at two devices for each member of a full list. */
export const MAX_VECTOR_LENGTH = 40;

/** Versions compare as strings: by `updatedAt`, then by `deviceId`. */
export function getVersion({updatedAt, deviceId}: ListOperation): string {
  return `${updatedAt} ${deviceId}`;
}

export function getDeviceId(version: string): string {
  return version.slice(version.indexOf(' ') + 1);
}

export function getFieldVersion(
  versions: ItemVersions,
  field: keyof ItemFields,
): string {
  return versions[field] ?? versions.created;
}

export function getKeptVersions({kept, created}: ItemVersions): string[] {
  return kept ?? [created];
}

/** Returns when the item was last checked or unchecked. */
export function getCheckTime({versions, updatedAt}: ListItem): string {
  return versions
    ? getFieldVersion(versions, 'checked').split(' ')[0]!
    : updatedAt;
}

/** Returns each device's latest version, newest first. */
export function createVersionVector(versions: string[]): string[] {
  return uniqBy([...versions].sort().reverse(), getDeviceId).slice(
    0,
    MAX_VECTOR_LENGTH,
  );
}
