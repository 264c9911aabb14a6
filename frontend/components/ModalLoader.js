import { useEffect, useState } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

/**
 * The loading and error states of a modal screen. children is a function of the value that load
 * resolves to. load runs again when its identity changes, so memoize it.
 */
export function ModalLoader({ load, children }) {
  const [attemptCount, setAttemptCount] = useState(1);
  const [{ value, error }, setResult] = useState({});

  useEffect(() => {
    load().then(
      (loadedValue) => setResult({ value: loadedValue }),
      (loadError) => setResult({ error: loadError }),
    );
  }, [load, attemptCount]);

  if (value) return children(value);
  return (
    <Screen>
      <StackHeader isModal />
      {error ? (
        <ErrorState error={error} onRetry={() => setAttemptCount(attemptCount + 1)} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
