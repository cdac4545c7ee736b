import type { dashboard as english } from '../en/dashboard';
import type { Translation } from '../translation';

export const dashboard: Translation<typeof english> = {
  district: 'মালদা',
  near: '{{place}} এলাকায়',
  outside: 'মালদার বাইরে',
  connection: { connected: 'সংযোগ আছে', connecting: 'সংযোগ হচ্ছে', disconnected: 'নেটওয়ার্ক নেই' },
  toggle: 'অনলাইন',
  online: 'আপনি অনলাইনে',
  offline: 'আপনি অফলাইনে',
  finishing: 'এটাই শেষ ডেলিভারি',
  goOnline: 'অনলাইন হোন',
  duty: {
    looking: '{{km}} কিমির মধ্যে অর্ডার খোঁজা হচ্ছে',
    cutOff: 'নেটওয়ার্ক ফিরলে অর্ডার আসবে',
    delivering: 'এই ডেলিভারির পরে থামতে চাইলে বন্ধ করুন',
    lastDelivery: 'এই ডেলিভারির পরে অফলাইন হবেন',
    offline: 'অর্ডার পেতে অনলাইন হোন',
    noContact: 'দুই ঘণ্টা আপনার ফোনের সাড়া মেলেনি। অর্ডার পেতে আবার অনলাইন হোন',
  },
  earnedToday: 'আজকের আয়',
  deliveriesToday: 'আজকের ডেলিভারি',
  thisWeek: 'এই সপ্তাহে',
  activeOrder: 'হাতের অর্ডার · {{code}}',
  openOrder: 'অর্ডার খুলুন',
  needsYou: 'একবার দেখুন',
  next: {
    at_pickup: 'দোকানে যান',
    picked_up: 'মাল নিন',
    at_drop: 'গ্রাহকের কাছে যান',
    delivered: 'মাল বুঝিয়ে দিন',
  },
  lastDelivery: 'শেষ ডেলিভারি',
  demo: {
    offline: 'ডেমো: ধরে নেওয়া হয়েছে আপনি মালদায় আছেন। নমুনা অর্ডার পেতে অনলাইন হোন।',
    online: 'ডেমো: একটি নমুনা অর্ডার আসছে।',
  },
  disclosure: {
    title: 'এই অ্যাপ আপনার লোকেশন নেয়',
    use: 'অনলাইনে বা ডেলিভারিতে থাকলে কাছের অর্ডার খুঁজতে ও ডেলিভারি ট্র্যাক করতে আপনার লোকেশন নেওয়া হয়, অ্যাপ বন্ধ থাকলে বা ব্যবহার না করলেও।',
    who: 'অফিস এটি দেখতে পায়, আর গ্রাহক দেখেন শুধু তাঁর ডেলিভারির সময়। কাজে না থাকলে কিছুই নেওয়া হয় না।',
    agree: 'রাজি আছি',
  },
  moreProblems_one: 'আরও {{count}}টি জিনিস ঠিক করুন',
  moreProblems_other: 'আরও {{count}}টি জিনিস ঠিক করুন',
  problem: {
    location_denied: {
      title: 'লোকেশনের অনুমতি লাগবে',
      text: 'দোকানের কাছে যাঁরা আছেন তাঁরাই অর্ডার পান। তাই আপনি কোথায় আছেন, অ্যাপকে জানতে হবে।',
      fix: 'অনুমতি দিন',
    },
    location_blocked: {
      title: 'লোকেশনের অনুমতি বন্ধ আছে',
      text: 'এটি ছাড়া অর্ডার পাবেন না। সেটিংসে Permissions খুলে এই অ্যাপের Location চালু করুন।',
      fix: 'সেটিংস খুলুন',
    },
    approximate_location: {
      title: 'সঠিক লোকেশন বন্ধ আছে',
      text: 'আন্দাজি লোকেশনে অর্ডার দেওয়া যায় না। "Use precise location" চালু করুন।',
      fix: 'সঠিক লোকেশন চালু করুন',
    },
    location_off: {
      title: 'ফোনের লোকেশন বন্ধ',
      text: 'চালু না করলে অর্ডার পাবেন না।',
      fix: 'লোকেশন চালু করুন',
    },
    stale_gps: {
      title: 'অনেকক্ষণ GPS পাওয়া যাচ্ছে না',
      text: 'ফোন আপনাকে খুঁজে না পেলে অর্ডার আসবে না। অ্যাপ খোলা রেখে বাইরে দাঁড়ান।',
      fix: 'GPS আবার চালু করুন',
    },
    weak_gps: {
      title: 'GPS দুর্বল',
      text: 'আপনি ঠিক কোথায় বোঝা যাচ্ছে না। খোলা জায়গায় যান।',
      fix: 'GPS আবার চালু করুন',
    },
    alerts_muted: {
      title: 'অর্ডারের আওয়াজ বন্ধ',
      text: 'ফোন পকেটে থাকলে অর্ডার এলেও টের পাবেন না।',
      fix: 'আওয়াজ চালু করুন',
    },
    background_denied: {
      title: 'অ্যাপ বন্ধ করলে ট্র্যাকিং থেমে যায়',
      text: 'অর্ডার পেতে ও লোকেশন জানাতে অ্যাপ খোলা রাখুন।',
      fix: 'সব সময় লোকেশনের অনুমতি দিন',
    },
    battery_saver: {
      title: 'ব্যাটারি সেভার চালু আছে',
      text: 'স্ক্রিন বন্ধ থাকলে GPS থেমে যেতে পারে, অর্ডারও দেরিতে আসতে পারে।',
      fix: 'ব্যাটারির সেটিংস খুলুন',
    },
    battery_restricted: {
      title: 'ফোন এই অ্যাপ থামিয়ে দিতে পারে',
      text: 'স্ক্রিন বন্ধ থাকলেও অর্ডার পেতে এই অ্যাপের ব্যাটারি "Unrestricted" করুন।',
      fix: 'ব্যাটারির সেটিংস খুলুন',
    },
    tracking_gap: {
      title: 'কিছুক্ষণ ট্র্যাকিং বন্ধ ছিল',
      text: 'ফোন অ্যাপটি থামিয়ে রেখেছিল, তাই অর্ডার হাতছাড়া হতে পারে। ব্যাকগ্রাউন্ডে চলার অনুমতি দিন।',
      fix: 'সেটিংস খুলুন',
    },
  },
  readiness: {
    title: 'ফোন তৈরি তো?',
    ready: 'অর্ডার পেতে কোনো বাধা নেই',
    gpsLater: 'অনলাইন হলে GPS দেখা হবে।',
    passed: {
      location: 'সঠিক লোকেশন চালু আছে',
      gps: 'GPS ঠিক আছে',
      alerts: 'অর্ডারের আওয়াজ চালু আছে',
      background: 'স্ক্রিন বন্ধ থাকলেও ট্র্যাকিং চলবে',
      battery: 'ব্যাটারির কোনো বাধা পাওয়া যায়নি',
    },
    test: 'আওয়াজ শুনে দেখুন',
    testTitle: 'আওয়াজ পরীক্ষা',
    testBody: 'নতুন অর্ডার এলে এভাবে বাজবে।',
  },
  brand: {
    varies: 'ফোন অনুযায়ী নামগুলি একটু আলাদা হতে পারে।',
    xiaomi: {
      title: 'Xiaomi, Redmi ও Poco ফোনে',
      steps:
        '1. Settings, Apps, Manage apps খুলে এই অ্যাপটি বাছুন।\n2. Autostart চালু করুন।\n3. Battery saver খুলে No restrictions বাছুন।',
    },
    oppo: {
      title: 'Oppo ফোনে',
      steps:
        '1. Settings, Apps, App management খুলে এই অ্যাপটি বাছুন।\n2. Battery usage খুলুন।\n3. Allow background activity ও Allow auto launch চালু করুন।',
    },
    vivo: {
      title: 'Vivo ফোনে',
      steps:
        '1. Settings, Battery, Background power consumption খুলে এই অ্যাপটি বাছুন।\n2. ব্যাকগ্রাউন্ডে বেশি ব্যাটারি খরচের অনুমতি দিন।\n3. Settings, Apps খুলে এই অ্যাপের Autostart চালু করুন।',
    },
    realme: {
      title: 'Realme ফোনে',
      steps:
        '1. Settings, Apps, App management খুলে এই অ্যাপটি বাছুন।\n2. Battery usage খুলুন।\n3. Allow background activity ও Allow auto launch চালু করুন।',
    },
  },
};
