import type { DeskOrder, DeskOrderDetail, Seller } from '@partner/domain/contract/desk';
import { pickupOf, type Point } from '@partner/domain/rules/geo';
import { useRouter } from 'next/navigation';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { toast } from 'sonner';
import { api } from '@/lib/api';
import { orderHref } from '@/orders/wording';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Form, Submit } from '@/ui/Form';
import { ReasonField } from '@/ui/FormDialog';
import { useDraft } from './draft';
import { EarlierSellers } from './EarlierSellers';
import { GoodsFields, StopFields } from './OrderFields';
import { PayPreview } from './PayPreview';
import { PinMap } from './PinMap';
import {
  BLANK,
  correctionOf,
  FIELD_OF,
  pinOf,
  pinText,
  requestOf,
  sellerValues,
  valuesOf,
  type OrderValues,
  type Stop,
} from './values';

const pinsOf = (values: OrderValues) =>
  [pinOf(values, 'pickup'), pinOf(values, 'drop')].filter((pin) => pin !== null);

/** A new order, a new order copied from an earlier one, or the correction of an open one. */
export function OrderForm({ copying, correcting }: { copying?: DeskOrder; correcting?: DeskOrder }) {
  const router = useRouter();
  const source = correcting ?? copying;
  const { form, start, forget } = useDraft(
    `${copying?.id} ${correcting?.id}`,
    source ? valuesOf(source) : BLANK,
  );
  const values = useWatch({ control: form.control }) as OrderValues;
  const [stop, setStop] = useState<Stop>(correcting ? 'drop' : 'pickup');
  const [focus, setFocus] = useState(() => pinsOf(values));
  const [saved, setSaved] = useState(false);

  // Pasted coordinates bring their pin into view. A click on the map, which is not a "change", leaves the view alone.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type, values: typed }) =>
          type === 'change' && name?.endsWith('Pin') && setFocus(pinsOf(typed)),
      }),
    [form],
  );

  const fill = (name: keyof OrderValues, text: string) => form.setValue(name, text, { shouldValidate: true });

  function chooseSeller(seller: Seller) {
    for (const [name, text] of Object.entries(sellerValues(seller))) fill(name as keyof OrderValues, text);
    setFocus(pinOf(values, 'drop') ? pinsOf(form.getValues()) : [pickupOf(seller)]);
    form.setFocus('customerName');
  }

  function discard() {
    if (!confirm('Discard what you typed?')) return;
    forget();
    router.push(source ? orderHref(source.id) : '/');
  }

  async function save(typed: OrderValues) {
    const order = await (correcting
      ? api.patch<DeskOrderDetail>(`/ops/orders/${correcting.id}`, correctionOf(typed, start))
      : api.post<DeskOrderDetail>('/ops/orders', requestOf(typed)));
    // The form stays busy until the next page is up, or a second click would make a second order.
    setSaved(true);
    forget();
    toast.success(`${order.code} ${correcting ? 'corrected' : 'created'}`);
    router.replace(orderHref(order.id));
  }

  return (
    <Form
      form={form}
      onSubmit={save}
      fieldOf={FIELD_OF}
      className="grid grid-cols-1 items-start gap-5 lg:grid-cols-2"
    >
      <div className="space-y-5">
        <StopFields stop="pickup" values={values} onEnter={setStop}>
          {!values.sellerPhone && <EarlierSellers typed={values.sellerName} onChoose={chooseSeller} />}
        </StopFields>
        <StopFields stop="drop" values={values} onEnter={setStop} />
        <GoodsFields values={values} />
      </div>
      <Card flush className="lg:sticky lg:top-22">
        <PinMap
          values={values}
          stop={stop}
          focus={focus}
          onStop={setStop}
          onFocus={setFocus}
          onPin={(which: Stop, point: Point) => fill(`${which}Pin`, pinText(point))}
        />
        <div className="space-y-4 border-t p-4">
          <PayPreview values={values} correcting={correcting} />
          {correcting && <ReasonField />}
          <Submit className="grow" disabled={saved} beside={<Button onClick={discard}>Discard</Button>}>
            {correcting ? 'Save correction' : 'Create order'}
          </Submit>
        </div>
      </Card>
    </Form>
  );
}
