import { chatbubblesOutline } from 'ionicons/icons';
import { useMay } from '@/lib/session';
import { LinkButton } from '@/ui/Button';

export function ChatLink({ partnerId }: { partnerId: string }) {
  if (!useMay('support')) return null;
  return (
    <LinkButton small icon={chatbubblesOutline} href={`/support/?partner=${partnerId}`}>
      Chat
    </LinkButton>
  );
}
