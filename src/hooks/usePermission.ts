import {useEffect, useState} from 'react';
import {useDevice} from '../context/RuntimeContext';
import type {PermissionName, PermissionStatus} from '../device';
import {useAction} from './useAction';

interface PermissionControl {
  /** Null until the first check completes. */
  status: PermissionStatus | null;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
}

/** Tracks a permission, checking it again on each return from system settings. */
export function usePermission(name: PermissionName): PermissionControl {
  const {lifecycle, permissions} = useDevice();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const checkPermission = useAction(async () =>
    setStatus(await permissions.checkPermission(name)),
  );
  useEffect(
    () =>
      lifecycle.subscribe(isForeground => isForeground && checkPermission()),
    [checkPermission, lifecycle],
  );

  return {
    status,
    requestPermission: useAction(async () =>
      setStatus(await permissions.requestPermission(name)),
    ),
    openSettings: useAction(() => permissions.openSettings()),
  };
}
