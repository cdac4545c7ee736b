'use client';

import { Page } from '@/ui/Page';

export default function DispatchPage() {
  return <Page title="Dispatch">{null}</Page>;
}
