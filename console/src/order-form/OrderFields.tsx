import { parseCoordinates } from '@partner/domain/rules/coordinates';
import { parseDecimal } from '@partner/domain/rules/digits';
import { nearestPlace } from '@partner/domain/rules/malda/places';
import { parseContactPhone } from '@partner/domain/rules/phone';
import { CATEGORIES } from '@partner/domain/rules/stages';
import type { ReactNode } from 'react';
import { sentenceCase } from '@/lib/format';
import { Card } from '@/ui/Card';
import { SelectField, TextArea, TextField } from '@/ui/Fields';
import { parseKm, pinOf, routeIn, type OrderValues, type Stop } from './values';

const PAIR = 'grid grid-cols-1 gap-4 sm:grid-cols-2';

const PARTIES = { pickup: 'seller', drop: 'customer' } as const;

interface StopProps {
  stop: Stop;
  values: OrderValues;
  /** Working in a stop's fields makes its pin the one that the map sets. */
  onEnter: (stop: Stop) => void;
  children?: ReactNode;
}

export function StopFields({ stop, values, onEnter, children }: StopProps) {
  const party = PARTIES[stop];
  const [Stop, Party] = [sentenceCase(stop), sentenceCase(party)];
  const pin = pinOf(values, stop);
  return (
    <div onFocus={() => onEnter(stop)}>
      <Card title={Stop}>
        <div className={PAIR}>
          <TextField name={`${party}Name`} label={`${Party}’s name`} limit={100} />
          <TextField name={`${party}Phone`} label={`${Party}’s phone`} type="tel" rule={parseContactPhone} />
        </div>
        {children}
        <TextArea
          name={`${stop}Address`}
          label={`${Stop} address`}
          limit={300}
          placeholder="With a landmark that the partner can find"
        />
        <div className={PAIR}>
          <TextField
            name={`${stop}Pin`}
            label={`${Stop} pin`}
            rule={parseCoordinates}
            hint="Click the map, or paste coordinates."
          />
          <TextField
            name={`${stop}Area`}
            label={`${Stop} area`}
            optional
            limit={60}
            placeholder={pin ? nearestPlace(pin).name : 'The nearest place'}
          />
        </div>
      </Card>
    </div>
  );
}

export function GoodsFields({ values }: { values: OrderValues }) {
  return (
    <Card title="Goods and trip">
      <div className={PAIR}>
        <SelectField
          name="category"
          label="Kind"
          options={CATEGORIES.map((value) => ({ value, label: sentenceCase(value) }))}
        />
        <TextField
          name="itemsCount"
          label="Items"
          inputMode="numeric"
          rule={(text) => parseDecimal(text, 0)}
        />
      </div>
      <TextArea name="note" label="Note for the partner" optional limit={500} />
      <div className={PAIR}>
        <TextField
          name="tripKm"
          label="Road distance in km"
          optional
          inputMode="decimal"
          rule={parseKm}
          hint="Otherwise it is worked out from the route or the pins."
        />
        <TextArea
          name="polyline"
          label="Route"
          optional
          rows={1}
          rule={(polyline) => routeIn({ ...values, polyline })}
          hint="An encoded polyline, or latitude and longitude pairs."
        />
      </div>
    </Card>
  );
}
