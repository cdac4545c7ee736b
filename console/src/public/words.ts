import { HOUR, MINUTE, SECOND } from '@partner/domain/rules/time';
import { formatDateTime, formatDateTimeInBengali } from '@/lib/format';

function agoIn(units: [second: string, minute: string, hour: string], ago: string) {
  return (ms: number) => {
    const [size, unit] = ms < MINUTE ? [SECOND, units[0]] : ms < HOUR ? [MINUTE, units[1]] : [HOUR, units[2]];
    return `${Math.floor(Math.max(0, ms) / size)} ${unit} ${ago}`;
  };
}

const en = {
  order: (code: string) => `Order ${code}`,
  loading: 'Opening your order',
  unknownLink: 'This link does not open an order',
  unknownLinkHelp: 'It may have been cut short. Open it again from the message, or ask the sender for it.',
  unreachable: 'No connection',
  unreachableHelp: 'Check your mobile data. This page keeps trying by itself.',
  stale: (ago: string) => `Not up to date. Last updated ${ago}. Trying again.`,
  ago: agoIn(['s', 'min', 'h'], 'ago'),
  when: formatDateTime,
  progress: 'Progress',
  stepDone: 'done',
  partner: 'Delivery partner',
  vehicles: { bicycle: 'Bicycle', scooter: 'Scooter', motorbike: 'Motorbike' },
  categories: { grocery: 'Grocery', parcel: 'Parcel', shopping: 'Shopping' },
  items: (count: number) => `${count} ${count === 1 ? 'item' : 'items'}`,
  goods: 'Goods',
  from: 'From',
  to: 'To',
  helpline: 'Call the helpline',
};

/** The Bengali is model-written. */
const bn: typeof en = {
  order: (code) => `অর্ডার ${code}`,
  loading: 'আপনার অর্ডার খুলছে',
  unknownLink: 'এই লিংকে কোনো অর্ডার নেই',
  unknownLinkHelp: 'লিংকটি হয়তো পুরো আসেনি। মেসেজ থেকে আবার খুলুন, বা যিনি পাঠিয়েছেন তাঁর কাছে চেয়ে নিন।',
  unreachable: 'সংযোগ নেই',
  unreachableHelp: 'মোবাইল ডেটা চালু আছে কি না দেখুন। এই পাতা নিজেই আবার চেষ্টা করবে।',
  stale: (ago) => `তথ্য পুরোনো। শেষ খবর ${ago}। আবার চেষ্টা চলছে।`,
  ago: agoIn(['সেকেন্ড', 'মিনিট', 'ঘণ্টা'], 'আগে'),
  when: formatDateTimeInBengali,
  progress: 'অগ্রগতি',
  stepDone: 'হয়ে গেছে',
  partner: 'ডেলিভারি পার্টনার',
  vehicles: { bicycle: 'সাইকেল', scooter: 'স্কুটার', motorbike: 'মোটরবাইক' },
  categories: { grocery: 'মুদিখানা', parcel: 'পার্সেল', shopping: 'কেনাকাটা' },
  items: (count) => `${count}টি জিনিস`,
  goods: 'জিনিস',
  from: 'কোথা থেকে',
  to: 'কোথায়',
  helpline: 'হেল্পলাইনে ফোন করুন',
};

/** What the tracking page and the slip both say. */
export const SHARED_WORDS = { en, bn };
