import type { OtpRequested } from '@partner/domain/contract/auth';

const en = {
  title: 'Delete your partner account',
  about:
    'For delivery partners who use the Delivery Partner Earnings app. You can also do this in the app, under Profile, then Settings.',
  effects: [
    'Your account closes at once, and this cannot be undone.',
    'After {days} days we erase your name, number, documents, locations, chat and payout details.',
    'Amounts paid stay in our books without your name.',
    'An order in hand must be finished, and money owed to you must be paid, first.',
  ],
  phone: 'Mobile number',
  askCode: 'Get a code',
  code: 'Six-digit code',
  codeVia: {
    sms: 'We have texted a code to {phone}.',
    office: 'Ask the office for a code for {phone}.',
    demo: 'This is the demo, so the code for {phone} is 123456.',
  } satisfies Record<OtpRequested['via'], string>,
  confirm: 'Delete my account',
  again: 'Change the number, or get a new code',
  helpline: 'Lost this number? Call the office:',
  closed: 'Your account is closed',
  erasedAfter: 'Your details will be erased after {date}. You can register afresh with the same number.',
  failed: 'That did not work. Check your signal and try again.',
};

const bn: typeof en = {
  title: 'পার্টনার অ্যাকাউন্ট মুছুন',
  about:
    'যাঁরা ডেলিভারি পার্টনার আর্নিংস অ্যাপ ব্যবহার করেন, তাঁদের জন্য। অ্যাপে প্রোফাইল থেকে সেটিংসে গিয়েও এটি করা যায়।',
  effects: [
    'অ্যাকাউন্ট সঙ্গে সঙ্গে বন্ধ হয়ে যাবে, আর ফেরানো যাবে না।',
    '{days} দিন পরে আপনার নাম, নম্বর, কাগজপত্র, লোকেশন, চ্যাট আর টাকা নেওয়ার মাধ্যমের তথ্য মুছে ফেলা হবে।',
    'টাকার হিসেব আপনার নাম ছাড়া আমাদের খাতায় থাকবে।',
    'হাতে অর্ডার থাকলে আগে তা শেষ করতে হবে, আর পাওনা টাকা বুঝে নিতে হবে।',
  ],
  phone: 'মোবাইল নম্বর',
  askCode: 'কোড নিন',
  code: 'ছয় অঙ্কের কোড',
  codeVia: {
    sms: '{phone} নম্বরে এসএমএসে কোড পাঠানো হয়েছে।',
    office: '{phone} নম্বরের কোড অফিস থেকে জেনে নিন।',
    demo: 'এটি ডেমো, তাই {phone} নম্বরের কোড 123456।',
  },
  confirm: 'আমার অ্যাকাউন্ট মুছুন',
  again: 'নম্বর বদলান, বা নতুন কোড নিন',
  helpline: 'নম্বরটি হারিয়ে গেছে? অফিসে ফোন করুন:',
  closed: 'আপনার অ্যাকাউন্ট বন্ধ হয়েছে',
  erasedAfter: '{date} তারিখের পরে আপনার তথ্য মুছে ফেলা হবে। একই নম্বরে আবার নতুন করে নাম লেখাতে পারবেন।',
  failed: 'কাজটি হয়নি। নেটওয়ার্ক দেখে আবার চেষ্টা করুন।',
};

export const WORDS = { en, bn };
