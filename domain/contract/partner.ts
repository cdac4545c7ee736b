import { z } from 'zod';
import { DOCUMENT_KINDS, type DocumentKind, type DocumentState } from '../rules/documents.ts';
import { parseHomePincode } from '../rules/malda/pincodes.ts';
import { PARTNER_STATUSES, VEHICLE_TYPES, type PartnerStatus, type VehicleType } from '../rules/partners.ts';
import { parseDate, parseName, parseVehicleNumber } from '../rules/registration.ts';
import type { Day } from '../rules/time.ts';
import { obey, optionalText, pageQuery, text, typed, type IsoTime } from './fields.ts';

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

/** `PUT /partner`. Any other field is dropped, and the service checks the age against its own clock. */
export const detailsBody = z
  .object({
    name: typed(parseName),
    dob: typed(parseDate),
    vehicleType: z.enum(VEHICLE_TYPES),
    vehicleNumber: z.string().max(100).nullish(),
    pincode: z
      .union([z.string().max(100), z.number()])
      .transform(obey((pin: string | number) => parseHomePincode(String(pin)))),
  })
  .transform((details, context) => {
    const plate = parseVehicleNumber(details.vehicleNumber ?? '', details.vehicleType);
    if (plate.ok) return { ...details, vehicleNumber: plate.value };
    context.addIssue({ code: 'custom', path: ['vehicleNumber'], message: plate.cause });
    return z.NEVER;
  });
export type Details = z.output<typeof detailsBody>;

export interface PartnerDocument {
  id: string;
  partnerId: string;
  kind: DocumentKind;
  /** False for a cyclist's licence. */
  required: boolean;
  /** Needs the owner's or a staff member's token. */
  fileUrl: string | null;
  state: DocumentState;
  rejectReason: string | null;
  updatedAt: IsoTime;
}

declare module './events.ts' {
  interface PartnerEvents {
    'document:update': PartnerDocument;
  }
}

export const uploadBody = z.object({ kind: z.enum(DOCUMENT_KINDS) });

/** `GET /images/:id`. A thumbnail is a few kilobytes. */
export const imageQuery = z.object({ thumbnail: z.stringbool().optional() });

export const partnersQuery = pageQuery.extend({
  status: z.enum(PARTNER_STATUSES).optional(),
  search: optionalText(100),
});
export type PartnersQuery = z.output<typeof partnersQuery>;

export interface DeskPartner extends Partner {
  /** For a pending partner, since when they have waited. */
  statusChangedAt: IsoTime;
  closedAt: IsoTime | null;
}

/** `GET /ops/partners/:id`. */
export interface PartnerFile extends DeskPartner {
  documents: PartnerDocument[];
  /** Changes with the details and photos. A decision sent with it is refused if it was made on older ones. */
  version: string;
}

const version = text(100).optional();

export const reviewBody = z
  .object({ state: z.enum(['approved', 'rejected']), rejectReason: optionalText(300), version })
  .refine((body) => body.state === 'approved' || body.rejectReason, {
    path: ['rejectReason'],
    message: 'required',
  });
export type ReviewBody = z.output<typeof reviewBody>;

export const partnerStatusBody = z
  .object({ status: z.enum(['approved', 'rejected', 'suspended']), reason: optionalText(300), version })
  .refine((body) => body.status === 'approved' || body.reason, { path: ['reason'], message: 'required' });
export type PartnerStatusBody = z.output<typeof partnerStatusBody>;
