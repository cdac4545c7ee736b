'use client';

import { chatbubblesOutline } from 'ionicons/icons';
import { useSearchParams } from 'next/navigation';
import { InboxList } from '@/support/InboxList';
import { Thread } from '@/support/Thread';
import { Card } from '@/ui/Card';
import { Page } from '@/ui/Page';
import { Empty } from '@/ui/States';

export default function SupportPage() {
  const partnerId = useSearchParams().get('partner');
  return (
    <Page title="Support" back={partnerId ? { href: '/support/', label: 'Back to the inbox' } : undefined}>
      <div
        className={`grid items-start gap-5 ${partnerId ? '2xl:grid-cols-[18rem_1fr]' : 'lg:grid-cols-[24rem_1fr]'}`}
      >
        <InboxList open={partnerId} className={partnerId ? 'max-2xl:hidden' : ''} />
        {partnerId ? (
          <Thread key={partnerId} partnerId={partnerId} />
        ) : (
          <Card className="max-lg:hidden">
            <Empty icon={chatbubblesOutline} title="Choose a thread">
              The partner who has waited longest is at the top.
            </Empty>
          </Card>
        )}
      </div>
    </Page>
  );
}
