import type { PhoneSettings } from '@/services/device';

export const phoneSettings: PhoneSettings = { brand: null, batteryProblems: async () => [], open: null };
