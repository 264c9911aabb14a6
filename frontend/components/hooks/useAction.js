import { useRef, useState } from 'react';
import { describeError } from '../../domain/errors';

/**
 * Runs an asynchronous user action. A call made while it runs is ignored, so a double tap acts
 * once. A rejection becomes errorMessage.
 */
export function useAction(action) {
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState({ isRunning: false, errorMessage: null });

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus({ isRunning: true, errorMessage: null });
    try {
      await action(...args);
      setStatus({ isRunning: false, errorMessage: null });
    } catch (error) {
      setStatus({ isRunning: false, errorMessage: describeError(error) });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...status, run };
}
