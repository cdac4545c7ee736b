import {
  cloudOffline,
  logOutOutline,
  menuOutline,
  volumeHighOutline,
  volumeMuteOutline,
  wifi,
} from 'ionicons/icons';
import { chime, soundAllowed, soundWanted, useAlertCount } from '@/lib/alerts';
import { signOut } from '@/lib/api';
import { sentenceCase } from '@/lib/format';
import type { Connection } from '@/lib/realtime';
import { useStaff } from '@/lib/session';
import { useStore } from '@/lib/store';
import { OwnPasswordButton } from '@/staff/OwnPasswordButton';
import { Button } from '@/ui/Button';
import { Chip, CountBadge } from '@/ui/Chip';

const CONNECTION_CHIPS = {
  connecting: <Chip tone="neutral">Connecting</Chip>,
  live: (
    <Chip tone="good" icon={wifi}>
      Live
    </Chip>
  ),
  lost: (
    <Chip tone="waiting" icon={cloudOffline}>
      Reconnecting
    </Chip>
  ),
};

function SoundSwitch() {
  const allowed = useStore(soundAllowed);
  const on = useStore(soundWanted) && allowed;
  return (
    <Button
      small
      variant="quiet"
      icon={on ? volumeHighOutline : volumeMuteOutline}
      onClick={() => {
        soundWanted.set(!on);
        chime();
      }}
    >
      <span className="sr-only sm:not-sr-only sm:whitespace-nowrap">
        {on ? 'Sound is on' : 'Turn sound on'}
      </span>
    </Button>
  );
}

export function Header({ connection, onMenu }: { connection: Connection; onMenu: () => void }) {
  const staff = useStaff();
  const waiting = useAlertCount();
  return (
    <header className="sticky top-0 z-20 flex h-16 items-center gap-2 border-b bg-white px-4 sm:gap-3 sm:px-6">
      <Button small icon={menuOutline} onClick={onMenu} className="xl:hidden">
        <span className="sr-only">Menu</span>
        <CountBadge count={waiting} />
      </Button>
      <div role="status" className="grow">
        {CONNECTION_CHIPS[connection]}
      </div>
      <SoundSwitch />
      <p className="min-w-0 border-l pl-4 text-sm leading-tight max-sm:hidden">
        <span className="block truncate font-medium">{staff?.username}</span>
        <span className="text-xs text-muted">{sentenceCase(staff?.role ?? '')}</span>
      </p>
      <OwnPasswordButton />
      <Button small icon={logOutOutline} onClick={signOut}>
        <span className="sr-only sm:not-sr-only sm:whitespace-nowrap">Sign out</span>
      </Button>
    </header>
  );
}
