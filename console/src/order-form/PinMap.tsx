import { latinDigits } from '@partner/domain/rules/digits';
import type { Point } from '@partner/domain/rules/geo';
import { PLACES, type Place } from '@partner/domain/rules/malda/places';
import { useId, useState } from 'react';
import { useConfig } from '@/lib/config';
import { sentenceCase } from '@/lib/format';
import { MapView } from '@/map/MapView';
import type { Pin } from '@/map/scene';
import { FilterChips } from '@/ui/Filters';
import { pinOf, routeIn, type OrderValues, type Stop } from './values';

const STOPS = [
  { value: 'pickup', label: 'Set pickup' },
  { value: 'drop', label: 'Set drop' },
] as const;

const BY_NAME = PLACES.toSorted((a, b) => a.name.localeCompare(b.name));

const plain = (text: string) => latinDigits(text).trim().toLowerCase();
const namesOf = ({ name, bengali }: Place) => [plain(name), plain(bengali)];

/** A listed place is good to a few hundred metres, so it moves the map and never sets a pin. */
function PlaceFinder({ onFind }: { onFind: (place: Place) => void }) {
  const listId = useId();
  const [unknown, setUnknown] = useState(false);

  function find(text: string, inPart: boolean) {
    const typed = plain(text);
    const whole = BY_NAME.find((place) => namesOf(place).includes(typed));
    const likely = BY_NAME.find((place) => namesOf(place).some((name) => name.includes(typed)));
    const place = whole ?? (inPart && typed ? likely : undefined);
    setUnknown(!likely);
    if (place) onFind(place);
  }

  return (
    <div className="min-w-40 flex-1">
      <input
        list={listId}
        aria-label="Jump to a place"
        placeholder="Jump to a place"
        className="control text-sm"
        onFocus={({ target }) => target.select()}
        onChange={({ target }) => find(target.value, false)}
        onKeyDown={(event) => {
          if (event.key !== 'Enter') return;
          event.preventDefault();
          find(event.currentTarget.value, true);
        }}
      />
      <datalist id={listId}>
        {BY_NAME.map(({ name, bengali }) => (
          <option key={name} value={name} label={bengali} />
        ))}
      </datalist>
      {unknown && (
        <p role="status" className="mt-1 text-sm text-muted">
          Not a listed place. Try one nearby.
        </p>
      )}
    </div>
  );
}

interface Props {
  values: OrderValues;
  stop: Stop;
  focus: readonly Point[];
  onStop: (stop: Stop) => void;
  onFocus: (points: Point[]) => void;
  onPin: (stop: Stop, point: Point) => void;
}

export function PinMap({ values, stop, focus, onStop, onFocus, onPin }: Props) {
  const pins = STOPS.flatMap(({ value: kind }): Pin[] => {
    const point = pinOf(values, kind);
    return point
      ? [
          {
            ...point,
            id: kind,
            kind,
            label: `${sentenceCase(kind)} on the map`,
            onDrag: (to) => onPin(kind, to),
          },
        ]
      : [];
  });
  const route = routeIn(values);
  const points = (route.ok && route.value) || pins;
  return (
    <>
      <div className="flex flex-wrap items-center gap-3 border-b p-3">
        <FilterChips label="What a click on the map does" options={STOPS} value={stop} onChange={onStop} />
        <PlaceFinder onFind={(place) => onFocus([place])} />
      </div>
      <MapView
        scene={{ pins, lines: [{ kind: 'route', points }] }}
        focus={focus}
        onPick={(point) => onPin(stop, point)}
        mapboxToken={useConfig()?.mapboxToken}
        className="h-80 lg:h-[clamp(14rem,100dvh-27rem,36rem)]"
      />
    </>
  );
}
