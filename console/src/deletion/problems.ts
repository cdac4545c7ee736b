import { CAUSES, REFUSALS, type Cause, type RefusalCode } from '@partner/domain/refusals/catalog';
import type { Language } from '@partner/domain/rules/partners';

export type Problem = Cause | RefusalCode | 'unreachable';

/** All that the two forms and their routes can answer. */
const BENGALI: Partial<Record<Problem, string>> = {
  required: 'এটি দিতে হবে।',
  not_a_phone: 'দশ অঙ্কের ভারতীয় ফোন নম্বর লিখুন।',
  not_a_mobile: 'এটি মোবাইল নম্বর নয়। ল্যান্ডলাইনে কোড যায় না।',
  not_six_digits: 'ছয় অঙ্কের সংখ্যা লিখুন।',
  wrong_code: 'কোডটি ভুল।',
  code_expired: 'এই কোড আর চলবে না। নতুন কোড নিন।',
  sms_failed: 'এসএমএস পাঠানো গেল না। আবার চেষ্টা করুন।',
  too_many_requests: 'অনেকবার চেষ্টা হয়েছে। একটু পরে আবার করুন।',
  no_account: 'এই নম্বরে কোনো অ্যাকাউন্ট নেই।',
  order_in_progress: 'আগে হাতের অর্ডারটি শেষ করুন।',
  balance_unpaid: 'আপনার এখনও টাকা পাওনা আছে। অ্যাপ থেকে তুলে নিন, অথবা সোমবারের পেমেন্টের জন্য অপেক্ষা করুন।',
  payout_in_progress: 'আপনার টাকা পাঠানো হচ্ছে। না পৌঁছনো পর্যন্ত অপেক্ষা করুন।',
};

/** Nothing for a failure that the reader can only try again. */
export function wordProblem(problem: Problem, language: Language): string | undefined {
  if (language === 'bn' || !BENGALI[problem]) return BENGALI[problem];
  return problem in CAUSES ? CAUSES[problem as Cause] : REFUSALS[problem as RefusalCode][1];
}
