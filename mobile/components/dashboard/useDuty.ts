import { useState } from 'react';
import { showError } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import type { LocationProblem } from '@/services/state';

export type Obstacle = 'needs_disclosure' | LocationProblem;

/** Going on and off duty, and what stopped the last try. */
export function useDuty() {
  const { duty } = useServices();
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);

  function goOnline(disclosed = false) {
    setObstacle(null);
    duty.goOnline({ disclosed }).then(
      (result) => setObstacle(result === 'online' ? null : result),
      (error: unknown) => showError(error, () => goOnline(disclosed)),
    );
  }

  function goOffline() {
    duty.goOffline().catch((error: unknown) => showError(error, goOffline));
  }

  return { obstacle, goOnline, goOffline, giveUp: () => setObstacle(null) };
}
