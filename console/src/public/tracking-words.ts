const en = {
  status: {
    offered: 'Finding a delivery partner',
    accepted: 'Your partner is going to the seller',
    at_pickup: 'Your partner is collecting your order',
    picked_up: 'Your order is on its way',
    at_drop: 'Your partner has arrived',
    delivered: 'Delivered',
    cancelled: 'This order was cancelled',
    failed: 'This order could not be delivered',
  },
  steps: { accepted: 'Accepted', picked_up: 'Picked up', at_drop: 'Arrived', delivered: 'Delivered' },
  code: 'Delivery code',
  codeHelp: 'Tell it to the partner only once you have the goods. There is nothing to pay.',
  askSeller: 'Ask the seller about a refund or a new delivery.',
  pins: { pickup: 'Seller', drop: 'Your address', partner: 'Delivery partner' },
  position: (ago: string) => `Position updated ${ago}`,
  oldPosition: (ago: string) => `Last seen ${ago}. Their phone may have no signal.`,
  noPosition: 'No position just now',
};

/** The Bengali is model-written. */
const bn: typeof en = {
  status: {
    offered: 'ডেলিভারি পার্টনার খোঁজা হচ্ছে',
    accepted: 'পার্টনার দোকানে যাচ্ছেন',
    at_pickup: 'পার্টনার আপনার জিনিস নিচ্ছেন',
    picked_up: 'আপনার জিনিস আসছে',
    at_drop: 'পার্টনার পৌঁছে গেছেন',
    delivered: 'ডেলিভারি হয়েছে',
    cancelled: 'এই অর্ডার বাতিল হয়েছে',
    failed: 'এই অর্ডার ডেলিভারি করা যায়নি',
  },
  steps: { accepted: 'পার্টনার ঠিক', picked_up: 'মাল নেওয়া', at_drop: 'পৌঁছেছেন', delivered: 'ডেলিভারি' },
  code: 'ডেলিভারি কোড',
  codeHelp: 'জিনিস হাতে পেলে তবেই পার্টনারকে কোডটি বলুন। কোনো টাকা দিতে হবে না।',
  askSeller: 'টাকা ফেরত বা নতুন ডেলিভারির জন্য দোকানে কথা বলুন।',
  pins: { pickup: 'দোকান', drop: 'আপনার ঠিকানা', partner: 'ডেলিভারি পার্টনার' },
  position: (ago) => `${ago} এখানে ছিলেন`,
  oldPosition: (ago) => `শেষ দেখা গেছে ${ago}। ওঁর ফোনে হয়তো সিগন্যাল নেই।`,
  noPosition: 'এখন অবস্থান জানা নেই',
};

export const TRACKING_WORDS = { en, bn };
