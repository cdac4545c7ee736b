const en = {
  status: {
    offered: 'Finding a delivery partner',
    accepted: 'A partner is coming to you',
    at_pickup: 'The partner is at your shop',
    picked_up: 'Pickup confirmed',
    at_drop: 'Pickup confirmed',
    delivered: 'Delivered to the customer',
    cancelled: 'This order was cancelled',
    failed: 'This order could not be delivered',
  },
  steps: { accepted: 'Coming', at_pickup: 'At your shop', picked_up: 'Picked up', delivered: 'Delivered' },
  code: 'Pickup code',
  codeHelp:
    'Tell it only to the partner named here, as you hand over the goods. This page then confirms the pickup.',
  keepGoods: 'Do not hand over the goods. If you already have, call the office.',
  returnDue: 'The goods are coming back to you',
  returnHelp: 'The order was not delivered. Confirm here once you have the goods again.',
  gotThemBack: 'I have the goods back',
  returnCheck: (items: string) => `Have you counted ${items}? This cannot be undone.`,
  confirm: 'Yes, confirm the return',
  notYet: 'Not yet',
  returnFailed: 'The return could not be confirmed. Check your connection and try again.',
  returnDone: 'Return confirmed',
};

/** The Bengali is model-written. */
const bn: typeof en = {
  status: {
    offered: 'ডেলিভারি পার্টনার খোঁজা হচ্ছে',
    accepted: 'পার্টনার আপনার কাছে আসছেন',
    at_pickup: 'পার্টনার আপনার দোকানে এসেছেন',
    picked_up: 'মাল নেওয়া নিশ্চিত হয়েছে',
    at_drop: 'মাল নেওয়া নিশ্চিত হয়েছে',
    delivered: 'ক্রেতার কাছে ডেলিভারি হয়েছে',
    cancelled: 'এই অর্ডার বাতিল হয়েছে',
    failed: 'এই অর্ডার ডেলিভারি করা যায়নি',
  },
  steps: { accepted: 'আসছেন', at_pickup: 'দোকানে', picked_up: 'মাল নেওয়া', delivered: 'ডেলিভারি' },
  code: 'পিকআপ কোড',
  codeHelp:
    'এখানে যে পার্টনারের নাম আছে, মাল দেওয়ার সময় শুধু তাঁকেই কোডটি বলুন। মাল নেওয়া নিশ্চিত হলে এই পাতায় দেখাবে।',
  keepGoods: 'মাল দেবেন না। দিয়ে ফেলে থাকলে অফিসে ফোন করুন।',
  returnDue: 'মাল আপনার কাছে ফেরত আসছে',
  returnHelp: 'অর্ডারটি ডেলিভারি হয়নি। মাল ফেরত পেলে এখানে নিশ্চিত করুন।',
  gotThemBack: 'মাল ফেরত পেয়েছি',
  returnCheck: (items) => `${items} গুনে নিয়েছেন? পরে এটি বদলানো যাবে না।`,
  confirm: 'হ্যাঁ, ফেরত পেয়েছি',
  notYet: 'এখনও না',
  returnFailed: 'ফেরত নিশ্চিত করা যায়নি। সংযোগ দেখে আবার চেষ্টা করুন।',
  returnDone: 'ফেরত নিশ্চিত হয়েছে',
};

export const SLIP_WORDS = { en, bn };
