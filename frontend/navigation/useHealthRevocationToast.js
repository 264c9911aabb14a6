import { useEffect } from 'react';
import { showToast } from '../components/ToastHost';
import { HEALTH_DENIAL_MESSAGE, useHealthStore } from '../stores/healthStore';

/** A revocation is found on open, when the Health switch is usually not on screen. */
export function useHealthRevocationToast() {
  const isRevoked = useHealthStore((state) => state.denial === 'revoked');
  useEffect(() => {
    if (isRevoked) showToast(`Health sync is off. ${HEALTH_DENIAL_MESSAGE}`);
  }, [isRevoked]);
}
