import type { supportCauses, supportRefusals } from '@partner/domain/refusals/support';
import type { support as english } from '../en/support';
import type { Translation } from '../translation';

const ERASED =
  '{{count}} দিন পরে আপনার নাম, নম্বর, কাগজপত্র, লোকেশন, চ্যাট আর টাকা নেওয়ার মাধ্যমের তথ্য মুছে ফেলা হবে। টাকার হিসেব আপনার নাম ছাড়া আমাদের খাতায় থাকবে।';

export const support: Translation<typeof english> = {
  chat: {
    title: 'সাহায্য',
    subtitle: 'দিনরাত খোলা',
    emptyTitle: 'কী সাহায্য লাগবে?',
    emptyText: 'অর্ডার, টাকা বা অ্যাকাউন্ট নিয়ে অফিসকে লিখুন।',
    label: 'মেসেজ',
    send: 'পাঠান',
    attach: 'ছবি বা অর্ডার যোগ করুন',
    addPhoto: 'ছবি যোগ করুন',
    photo: 'ছবি',
    openPhoto: 'ছবিটি বড় করে দেখুন',
    removePhoto: 'ছবিটি সরান',
    linkOrder: 'অর্ডার যোগ করুন',
    unlinkOrder: 'অর্ডারটি সরান',
    noOrders: 'এখনও কোনো অর্ডার নেই',
    order: 'অর্ডার {{code}}',
    anOrder: 'যোগ করা অর্ডার',
    office: 'অফিস',
    earlier: 'আগের মেসেজ',
    sending: 'যাচ্ছে',
    waiting: 'সেভ হয়েছে। নেটওয়ার্ক এলেই চলে যাবে।',
    sent: 'পাঠানো হয়েছে',
    failed: 'পাঠানো যায়নি',
    discard: 'মুছে দিন',
    couldNotSave: 'মেসেজটি ফোনে সেভ করা গেল না। একটু জায়গা খালি করে আবার পাঠান।',
    callHelpline: 'হেল্পলাইনে ফোন করুন',
    unanswered: 'এখনও উত্তর আসেনি। জরুরি হলে ফোন করুন।',
  },
  issue: {
    customer_unavailable: 'জানিয়েছেন: গ্রাহককে পাওয়া যাচ্ছে না',
    seller_closed: 'জানিয়েছেন: দোকান বন্ধ',
    address_wrong: 'জানিয়েছেন: ঠিকানা ভুল',
    breakdown: 'জানিয়েছেন: গাড়ি খারাপ বা দুর্ঘটনা',
    step_refused: 'অফিসে পাঠিয়েছেন: একটি ধাপ আটকে গেছে',
  },
  profile: {
    title: 'প্রোফাইল',
    approved: 'অনুমোদিত',
    suspended: 'সাময়িক বন্ধ',
    inReview: 'যাচাই চলছে',
    rejected: 'অনুমোদন হয়নি',
    dob: 'জন্মতারিখ',
    vehicle: 'গাড়ি',
    vehicleNumber: 'গাড়ির নম্বর',
    pincode: 'পিন কোড',
    joined: 'যোগ দিয়েছেন',
    edit: 'নিজের ও গাড়ির তথ্য বদলান',
    documents: 'কাগজপত্র',
    readiness: 'ফোন পরীক্ষা করুন',
    readinessHelp: 'লোকেশন, অ্যালার্ট আর ব্যাটারি',
  },
  settings: {
    title: 'সেটিংস',
    language: 'ভাষা',
    notifications: 'নোটিফিকেশন',
    passkeys: 'পাসকি',
    couldNotSave: 'সেটিংটি ফোনে সেভ করা গেল না।',
  },
  notifications: {
    sound: 'শব্দ',
    soundHelp: 'নতুন অর্ডার এলে ফোন বাজবে',
    vibration: 'ভাইব্রেশন',
    vibrationHelp: 'নতুন অর্ডার এলে ফোন কাঁপবে',
    silent: 'দুটোই বন্ধ থাকলে অর্ডার হাতছাড়া হতে পারে। অর্ডার নেওয়ার সময় মাত্র 30 সেকেন্ড।',
    test: 'অ্যালার্ট বাজিয়ে দেখুন',
    testTitle: 'অ্যালার্ট পরীক্ষা',
    testBody: 'নতুন অর্ডার এলে এভাবেই জানতে পারবেন।',
  },
  signOut: {
    action: 'সাইন আউট',
    title: 'সাইন আউট করবেন?',
    text: 'আবার সাইন ইন না করা পর্যন্ত কোনো অর্ডার পাবেন না।',
    unsent: 'কিছু জিনিস এখনও পাঠানো হয়নি। সেগুলো এই ফোনেই থাকবে, পরের বার এখানে সাইন ইন করলে চলে যাবে।',
  },
  deletion: {
    title: 'অ্যাকাউন্ট মুছুন',
    closes: 'অ্যাকাউন্ট সঙ্গে সঙ্গে বন্ধ হয়ে যাবে, আর ফেরানো যাবে না।',
    erased_one: ERASED,
    erased_other: ERASED,
    rejoin: 'আবার ডেলিভারি করতে চাইলে একই নম্বরে নতুন করে নাম লেখাতে পারবেন।',
    blocked: 'এখনই অ্যাকাউন্ট মোছা যাবে না',
    orderTitle: 'আপনার হাতে একটি অর্ডার আছে',
    orderText: 'সেটি শেষ করুন, অথবা মাল নেওয়ার আগে ছেড়ে দিন।',
    openOrder: 'অর্ডারে যান',
    balanceTitle: 'আপনার এখনও {{amount}} পাওনা আছে',
    balanceText: 'টাকা তুলে নিন, অথবা সোমবারের পেমেন্টের জন্য অপেক্ষা করুন।',
    smallBalanceText:
      'এটি {{minimum}}-এর কম, তাই সোমবার পাঠানো হবে। টাকা নেওয়ার মাধ্যম যোগ করা আছে কি না দেখে নিন।',
    withdraw: 'টাকা তুলুন',
    openMethods: 'টাকা নেওয়ার মাধ্যম দেখুন',
    payoutTitle: 'আপনার টাকা পাঠানো হচ্ছে',
    payoutText: 'টাকা না পৌঁছনো পর্যন্ত অপেক্ষা করুন।',
    openPayouts: 'পেমেন্ট দেখুন',
    action: 'আমার অ্যাকাউন্ট মুছুন',
    confirmTitle: 'অ্যাকাউন্ট মুছে ফেলবেন?',
    confirm: 'হ্যাঁ, মুছুন',
    keep: 'অ্যাকাউন্ট থাক',
    done: 'আপনার অ্যাকাউন্ট বন্ধ হয়েছে।',
  },
};

export const refusals: Record<keyof typeof supportRefusals, string> = {
  balance_unpaid: 'আপনার এখনও টাকা পাওনা আছে। তুলে নিন, অথবা সোমবারের পেমেন্টের জন্য অপেক্ষা করুন।',
  payout_in_progress: 'আপনার টাকা পাঠানো হচ্ছে। না পৌঁছনো পর্যন্ত অপেক্ষা করুন।',
  no_account: 'এই নম্বরে কোনো অ্যাকাউন্ট নেই।',
};

export const causes: Record<keyof typeof supportCauses, string> = {
  empty_message: 'কিছু লিখুন বা একটি ছবি যোগ করুন।',
  message_too_long: 'একটি মেসেজে 2,000 অক্ষর পর্যন্ত লেখা যায়। দুই ভাগে পাঠান।',
};
