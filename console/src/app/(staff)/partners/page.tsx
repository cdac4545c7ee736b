'use client';

import { useSearchParams } from 'next/navigation';
import { PartnerList } from '@/partners/PartnerList';
import { PartnerPage } from '@/partners/PartnerPage';

export default function PartnersPage() {
  const id = useSearchParams().get('id');
  return id ? <PartnerPage key={id} id={id} /> : <PartnerList />;
}
