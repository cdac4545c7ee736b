import type { Metadata } from 'next';
import type { ReactNode } from 'react';
import './globals.css';

// The address of a public page is its secret, so no page names itself to another site or to a search engine.
export const metadata: Metadata = { referrer: 'no-referrer', robots: { index: false, follow: false } };

export default function RootLayout({ children }: { children: ReactNode }) {
  return (
    <html lang="en">
      <body>{children}</body>
    </html>
  );
}
