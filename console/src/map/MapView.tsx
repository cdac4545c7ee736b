import type { Point } from '@partner/domain/rules/geo';
import type { Language } from '@partner/domain/rules/partners';
import { add, locateOutline, remove } from 'ionicons/icons';
import { useEffect, useRef, useState } from 'react';
import { Icon } from '@/ui/Icon';
import type { LiveMap } from './create-map';
import type { Scene } from './scene';

const WORDS = {
  en: {
    map: 'Map',
    closer: 'Zoom in',
    farther: 'Zoom out',
    all: 'Show everything',
    failed: 'The map did not load. Reload the page to try again.',
  },
  bn: {
    map: 'মানচিত্র',
    closer: 'বড় করুন',
    farther: 'ছোট করুন',
    all: 'সবটা দেখান',
    failed: 'মানচিত্র খোলেনি। পাতাটি আবার খুলে দেখুন।',
  },
};

interface Props {
  scene: Scene;
  /** Keep the whole scene in view as it changes, until the reader moves the map. */
  follow?: boolean;
  /** The map moves to these points whenever it gets a new array. */
  focus?: readonly Point[];
  onPick?: (point: Point) => void;
  mapboxToken: string | null | undefined;
  language?: Language;
  className: string;
}

const pointsOf = ({ pins, dots = [], lines = [] }: Scene) => [
  ...pins,
  ...dots,
  ...lines.flatMap(({ points }) => points),
];

export function MapView({ scene, follow, focus, onPick, mapboxToken, language = 'en', className }: Props) {
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LiveMap>();
  const [failed, setFailed] = useState(false);
  const words = WORDS[language];

  useEffect(() => {
    let made: LiveMap | undefined;
    let left = false;
    import('./create-map').then(
      ({ createMap }) => !left && element.current && setMap((made = createMap(element.current))),
      () => setFailed(true),
    );
    return () => {
      left = true;
      made?.destroy();
    };
  }, []);

  useEffect(() => map?.setToken(mapboxToken), [map, mapboxToken]);
  useEffect(() => onPick && map?.onClick(onPick), [map, onPick]);
  useEffect(() => focus && map?.fit(focus), [map, focus]);
  useEffect(() => {
    map?.show(scene, language);
    if (follow) map?.follow(pointsOf(scene));
  }, [map, scene, language, follow]);

  const controls = [
    { label: words.all, icon: locateOutline, act: () => map?.fit(pointsOf(scene)) },
    { label: words.closer, icon: add, act: () => map?.zoomBy(1) },
    { label: words.farther, icon: remove, act: () => map?.zoomBy(-1) },
  ];

  return (
    <div className={`map relative isolate bg-land ${onPick ? '*:first:cursor-crosshair!' : ''} ${className}`}>
      <div ref={element} role="group" aria-label={words.map} className="isolate size-full" />
      {failed ? (
        <p className="absolute inset-0 grid place-items-center p-6 text-center text-muted">{words.failed}</p>
      ) : (
        <div className="absolute top-3 right-3 flex flex-col gap-2">
          {controls.map(({ label, icon, act }) => (
            <button
              key={label}
              type="button"
              aria-label={label}
              title={label}
              onClick={act}
              className="grid size-10 place-items-center rounded-full bg-white shadow-float hover:bg-fill active:brightness-90 pointer-coarse:size-12"
            >
              <Icon icon={icon} />
            </button>
          ))}
        </div>
      )}
    </div>
  );
}
