import { useEffect, useRef } from 'react';
import { createSavedStore, createStore, useStore } from './store';

export const soundWanted = createSavedStore('sound', true);
/** A browser plays nothing until the page has been clicked or typed in. */
export const soundAllowed = createStore(false);

const counts = createStore<Record<string, number>>({});
let audio: AudioContext | undefined;

export function allowSound(): void {
  const context = (audio ??= new AudioContext());
  void context.resume().then(() => soundAllowed.set(context.state === 'running'));
}

export function chime(): void {
  if (audio?.state !== 'running' || !soundWanted.get()) return;
  for (const [index, frequency] of [880, 1175].entries()) {
    const start = audio.currentTime + index * 0.18;
    const tone = new OscillatorNode(audio, { frequency });
    const volume = new GainNode(audio);
    volume.gain.setValueAtTime(0.25, start).exponentialRampToValueAtTime(0.001, start + 0.5);
    tone.connect(volume).connect(audio.destination);
    tone.start(start);
    tone.stop(start + 0.5);
  }
}

/** Adds things that wait for staff to the tab title's count, and chimes for each that is new. */
export function useAlert(
  source: string,
  waiting: readonly string[] | undefined,
  count = waiting?.length ?? 0,
) {
  const known = useRef<ReadonlySet<string>>(new Set());

  useEffect(() => {
    if (!waiting) return;
    if (waiting.some((key) => !known.current.has(key))) chime();
    known.current = new Set(waiting);
  }, [waiting]);

  useEffect(() => {
    counts.set({ ...counts.get(), [source]: count });
    return () => counts.set({ ...counts.get(), [source]: 0 });
  }, [source, count]);
}

export const useAlertCount = (): number =>
  Object.values(useStore(counts)).reduce((sum, count) => sum + count, 0);
