import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import type { AppState } from '@/services/state';

/** Renders again when the selected value changes. Select a part of the state; do not build an object. */
export function useAppState<T>(select: (state: AppState) => T): T {
  return useStore(useServices().store, select);
}
