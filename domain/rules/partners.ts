export const PARTNER_STATUSES = ['registering', 'pending', 'approved', 'rejected', 'suspended'] as const;
export type PartnerStatus = (typeof PARTNER_STATUSES)[number];

export const VEHICLE_TYPES = ['bicycle', 'scooter', 'motorbike'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const STAFF_ROLES = ['admin', 'operations', 'support'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const LANGUAGES = ['bn', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
