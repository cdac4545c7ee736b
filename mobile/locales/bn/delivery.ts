import type { deliveryRefusals } from '@partner/domain/refusals/delivery';
import type { delivery as english } from '../en/delivery';
import type { Translation } from '../translation';

export const delivery: Translation<typeof english> = {};

export const refusals: Record<keyof typeof deliveryRefusals, string> = {
  not_approved: 'আপনার অ্যাকাউন্টে ডেলিভারির অনুমোদন নেই।',
  not_online: 'অর্ডার পেতে অনলাইন হোন।',
  order_taken: 'অর্ডারটি অন্য কেউ নিয়েছেন',
  order_cancelled: 'অর্ডারটি বাতিল হয়েছে।',
  order_in_progress: 'আগে হাতের অর্ডারটি শেষ করুন।',
  offer_expired: 'এই অর্ডার নেওয়ার সময় পেরিয়ে গেছে।',
  too_far: 'আপনি জায়গাটির 200 মিটারের মধ্যে নেই।',
  wrong_stage: 'অর্ডারটি এখন এই ধাপে নেই।',
  already_picked_up: 'মাল নেওয়া হয়ে গেছে।',
  partner_silent: 'পার্টনারের সঙ্গে যোগাযোগ নেই। তিনি হয়তো এখনও অর্ডারটি নিয়ে যাচ্ছেন।',
  not_locked: 'এই ধাপটি আটকে নেই।',
  wrong_code: 'কোড ভুল।',
  locked: 'অনেকবার ভুল কোড দেওয়া হয়েছে। অফিসে যোগাযোগ করুন।',
};
