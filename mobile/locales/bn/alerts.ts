import type { alerts as english } from '../en/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof english> = {
  offersChannel: 'নতুন অর্ডার',
  offerTitle: 'নতুন অর্ডার: {{pay}}',
  offerBody: '{{pickup}} থেকে {{drop}}। দোকান {{distance}} দূরে।',
  trackingTitle: 'আপনি অনলাইনে আছেন',
  trackingIdle: 'কাছের অর্ডার খুঁজতে আপনার লোকেশন ব্যবহার হচ্ছে।',
  trackingOnOrder: 'গ্রাহক আপনার লোকেশন দেখতে পাচ্ছেন।',
  orderChangedTitle: 'আপনার অর্ডারে বদল হয়েছে',
  orderChangedBody: '{{code}} অর্ডারটি দেখতে অ্যাপ খুলুন।',
};
