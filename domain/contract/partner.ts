import type { PartnerStatus, VehicleType } from '../rules/partners.ts';
import type { Day } from '../rules/time.ts';
import type { IsoTime } from './fields.ts';

export interface Partner {
  id: string;
  authUserId: string;
  phone: string;
  name: string | null;
  dob: Day | null;
  vehicleType: VehicleType | null;
  vehicleNumber: string | null;
  pincode: string | null;
  status: PartnerStatus;
  /** Why the partner was rejected or suspended. */
  statusReason: string | null;
  /** False during an order means "after this delivery". */
  online: boolean;
  /** Set when the server, not the partner, ended the shift. */
  offlineReason: 'no_contact' | 'not_approved' | null;
  rating: number | null;
  createdAt: IsoTime;
}
