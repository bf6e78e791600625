import type {LinkVerdict} from '@cartpenny/domain';
import {useEffect, useState} from 'react';
import {useAppStore} from '../../../context/RuntimeContext';

interface LinkCheck {
  verdict: LinkVerdict | 'checking';
  repeatCheck(): void;
}

/** Checks a link on mount, since a stored verdict can be outdated, and again when the connection changes. */
export function useLinkVerdict(scanId: string, url: string): LinkCheck {
  const checkLink = useAppStore('scans', state => state.checkLink);
  const isConnected = useAppStore('sync', state => state.isConnected);
  const [verdict, setVerdict] = useState<LinkCheck['verdict']>('checking');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    setVerdict('checking');
    void checkLink(scanId, url).then(result => isCurrent && setVerdict(result));
    return () => {
      isCurrent = false;
    };
  }, [checkLink, isConnected, retryCount, scanId, url]);

  return {verdict, repeatCheck: () => setRetryCount(count => count + 1)};
}
