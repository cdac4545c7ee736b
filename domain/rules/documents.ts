import type { VehicleType } from './partners.ts';
import { hasMotor } from './registration.ts';

export const DOCUMENT_KINDS = ['id_proof', 'licence', 'selfie', 'bank_proof'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export type DocumentState = 'missing' | 'uploaded' | 'approved' | 'rejected';

export const isRequired = (kind: DocumentKind, vehicleType: VehicleType | null): boolean =>
  kind !== 'licence' || hasMotor(vehicleType);

/** Whether this document holds up a submission or an approval. */
export const needsPhoto = ({ required, state }: { required: boolean; state: DocumentState }): boolean =>
  required && (state === 'missing' || state === 'rejected');

interface Identity {
  name: string | null;
  dob: string | null;
  vehicleType: VehicleType | null;
  vehicleNumber: string | null;
}

/** The documents that staff must compare with the new details. Any at all sends an approved partner back to review. */
export function documentsToRecheck(before: Identity, after: Identity): DocumentKind[] {
  const changed = (field: keyof Identity) => before[field] !== after[field];
  if (changed('name') || changed('dob')) return ['id_proof', 'licence'];
  return changed('vehicleType') || changed('vehicleNumber') ? ['licence'] : [];
}
