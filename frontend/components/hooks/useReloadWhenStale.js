import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useLifecycleStore } from '../../stores/lifecycleStore';

/**
 * Calls reload on mount and after stored data changed. A hidden screen waits until it is focused,
 * so a save never pays for screens that nobody sees.
 */
export function useReloadWhenStale(reload) {
  const isFocused = useIsFocused();
  const dataRevision = useLifecycleStore((state) => state.dataRevision);
  const loadedRevisionRef = useRef(null);
  const runReload = useEffectEvent(reload);

  useEffect(() => {
    if (!isFocused || loadedRevisionRef.current === dataRevision) return;
    loadedRevisionRef.current = dataRevision;
    runReload();
  }, [isFocused, dataRevision]);
}
