import { useEffect, useState } from 'react';
import { createStores } from './createStores';

/** Creates the stores. stores and error are both undefined until the first attempt settles. */
export function useLaunch(services) {
  const [attemptCount, setAttemptCount] = useState(1);
  const [{ stores, error }, setResult] = useState({});

  useEffect(() => {
    createStores(services).then(
      (createdStores) => setResult({ stores: createdStores }),
      (launchError) => setResult({ error: launchError }),
    );
  }, [services, attemptCount]);

  useEffect(() => stores?.lifecycle.getState().watchAppState(), [stores]);
  useEffect(() => stores?.lock.getState().watchAppState(), [stores]);

  return { stores, error, retryLaunch: () => setAttemptCount((count) => count + 1) };
}
