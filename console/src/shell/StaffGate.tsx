'use client';

import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { Toaster } from 'sonner';
import { queryClient } from '@/lib/query-client';
import { session } from '@/lib/session';
import { useInBrowser, useStore } from '@/lib/store';
import { Shell } from './Shell';
import { SignInAgain, SignInPage } from './SignIn';

/** What one member loaded is gone before the next one's pages mount. */
function forgetOnSignOut() {
  let staffId = session.get()?.staff.id;
  return session.subscribe(() => {
    const nextId = session.get()?.staff.id;
    if (staffId && nextId !== staffId) queryClient.clear();
    staffId = nextId;
  });
}

export function StaffGate({ children }: { children: ReactNode }) {
  const current = useStore(session);
  useEffect(forgetOnSignOut, []);
  if (!useInBrowser()) return null;
  return (
    <QueryClientProvider client={queryClient}>
      {current ? (
        <Shell key={current.staff.id} token={current.expired ? null : current.token}>
          {children}
        </Shell>
      ) : (
        <SignInPage />
      )}
      {current?.expired && <SignInAgain username={current.staff.username} />}
      <Toaster position="bottom-right" toastOptions={{ className: 'font-sans text-sm!' }} />
    </QueryClientProvider>
  );
}
