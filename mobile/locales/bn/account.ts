import type { accountCauses, accountRefusals } from '@partner/domain/refusals/account';
import type { account as english } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english> = {};

export const refusals: Record<keyof typeof accountRefusals, string> = {
  code_expired: 'এই কোড আর চলবে না। নতুন কোড চান।',
  sms_failed: 'SMS পাঠানো গেল না। আবার চেষ্টা করুন।',
  account_closed: 'এই অ্যাকাউন্ট বন্ধ হয়ে গেছে।',
  passkey_refused: 'এই পাসকি চলল না। কোড দিয়ে সাইন ইন করুন।',
  too_many_passkeys: 'আপনার পাঁচটি পাসকি আছে। আগে একটি সরান।',
  wrong_password: 'ইউজারনেম বা পাসওয়ার্ড ভুল।',
  last_admin: 'অন্তত একজন অ্যাডমিন থাকতে হবে। আগে আর একজনকে অ্যাডমিন করুন।',
  details_missing: 'আগে রেজিস্ট্রেশনের তথ্য দিন।',
  documents_incomplete: 'একটি দরকারি কাগজ দেওয়া হয়নি, বা বাতিল হয়েছে।',
  wrong_status: 'অ্যাকাউন্টের এখনকার অবস্থায় এটি করা যাবে না।',
  changed_meanwhile: 'পার্টনার এইমাত্র কোনও তথ্য বা কাগজ বদলেছেন। আবার দেখে নিন।',
  image_empty: 'ফাইলটি ফাঁকা। আবার ছবি দিন।',
  image_too_large: 'ছবিটি 1 MB বা 50 মেগাপিক্সেলের চেয়ে বড়।',
  image_not_a_photo: 'এই ফাইলটি JPEG, PNG বা WebP ছবি নয়।',
  image_damaged: 'ছবিটি নষ্ট বা অসম্পূর্ণ। আবার তুলুন।',
};

export const causes: Record<keyof typeof accountCauses, string> = {
  not_a_name: 'পরিচয়পত্রে যেমন আছে, সেভাবে অক্ষরে নাম লিখুন।',
  not_a_date: 'দিন, মাস আর চার অঙ্কের সাল লিখুন, যেমন 25/12/1995।',
  impossible_date: 'ক্যালেন্ডারে এমন তারিখ নেই। আগে দিন, তারপর মাস লিখুন।',
  future_date: 'এই তারিখ এখনও আসেনি।',
  too_long_ago: 'এটি 100 বছরেরও আগের তারিখ। সালটি দেখে নিন।',
  under_18: 'পার্টনার হতে বয়স অন্তত 18 বছর হতে হবে।',
  not_a_plate: 'নম্বর প্লেটে যেমন আছে সেভাবে লিখুন, যেমন WB 66 AB 1234।',
  outside_malda: 'এই পিন কোড মালদা জেলার বাইরের।',
  not_a_username: 'ফাঁক না রেখে 2 থেকে 60টি ইংরেজি অক্ষর, সংখ্যা, ডট, ড্যাশ বা @ লিখুন।',
  username_taken: 'এই ইউজারনেম আর একজনের আছে।',
  short_password: 'অন্তত 10টি অক্ষর দিন।',
  not_your_password: 'এটি আপনার এখনকার পাসওয়ার্ড নয়।',
};
