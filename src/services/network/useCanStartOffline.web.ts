import { useEffect, useState } from 'react';

/** True once the service worker has stored the app. Pages on plain HTTP have no service worker. */
export function useCanStartOffline(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void navigator.serviceWorker?.ready.then(() => setIsReady(true));
  }, []);
  return isReady;
}
