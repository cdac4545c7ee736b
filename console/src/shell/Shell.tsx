import { lockClosedOutline } from 'ionicons/icons';
import { usePathname } from 'next/navigation';
import { Suspense, useEffect, useState, type ReactNode } from 'react';
import { allowSound } from '@/lib/alerts';
import { useRealtime } from '@/lib/realtime';
import { useMay } from '@/lib/session';
import { Page } from '@/ui/Page';
import { Empty, Loading } from '@/ui/States';
import { Header } from './Header';
import { sectionAt } from './sections';
import { Sidebar } from './Sidebar';

function allowSoundOnFirstUse() {
  allowSound();
  const listening = new AbortController();
  for (const type of ['click', 'keyup']) addEventListener(type, allowSound, { signal: listening.signal });
  return () => listening.abort();
}

export function Shell({ token, children }: { token: string | null; children: ReactNode }) {
  const connection = useRealtime(token);
  const section = sectionAt(usePathname());
  const allowed = useMay(...section.roles);
  const [menuOpen, setMenuOpen] = useState(false);
  useEffect(allowSoundOnFirstUse, []);

  return (
    <div className="min-h-dvh bg-page xl:pl-[290px]">
      <Sidebar current={section} open={menuOpen} onClose={() => setMenuOpen(false)} />
      <Header connection={connection} onMenu={() => setMenuOpen(true)} />
      <main className="mx-auto max-w-[1600px] p-4 sm:p-6">
        {allowed ? (
          <Suspense fallback={<Loading />}>{children}</Suspense>
        ) : (
          <Page title={section.label}>
            <Empty icon={lockClosedOutline} title="Your role cannot open this page">
              Ask an admin if you need it.
            </Empty>
          </Page>
        )}
      </main>
    </div>
  );
}
