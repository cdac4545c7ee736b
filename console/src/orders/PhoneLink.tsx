import { formatPhone } from '@partner/domain/rules/phone';

export function PhoneLink({ phone }: { phone: string }) {
  return (
    <a href={`tel:${phone}`} className="link whitespace-nowrap">
      {formatPhone(phone)}
    </a>
  );
}
