import type { DeskPartner } from '@partner/domain/contract/partner';
import type { PartnerStatus } from '@partner/domain/rules/partners';
import { formatVehicleNumber } from '@partner/domain/rules/registration';
import { sentenceCase } from '@/lib/format';
import { Chip, type Tone } from '@/ui/Chip';

const STATUS_TONES: Record<PartnerStatus, Tone> = {
  registering: 'neutral',
  pending: 'waiting',
  approved: 'good',
  rejected: 'bad',
  suspended: 'bad',
};

export function PartnerStatusChip({ partner: { status, closedAt } }: { partner: DeskPartner }) {
  return closedAt ? (
    <Chip tone="neutral">Closed</Chip>
  ) : (
    <Chip tone={STATUS_TONES[status]}>{sentenceCase(status)}</Chip>
  );
}

/** Erasure blanks the phone number along with the name. */
export const nameOf = ({ name, phone }: DeskPartner): string =>
  name ?? (phone ? 'No name yet' : 'Erased partner');

export const vehicleOf = ({ vehicleType, vehicleNumber }: DeskPartner): string | null =>
  vehicleType &&
  [sentenceCase(vehicleType), vehicleNumber && formatVehicleNumber(vehicleNumber)].filter(Boolean).join(', ');
