'use client';

import { useEffect, type ReactNode } from 'react';
import { useInBrowser } from '@/lib/store';
import { Brand } from '@/ui/Brand';
import { chosenLanguage, useLanguage, useWords } from './language';

const WORDS = {
  en: { brand: 'Malda Delivery', other: 'bn', otherName: 'বাংলা' },
  bn: { brand: 'মালদা ডেলিভারি', other: 'en', otherName: 'English' },
};

function Header() {
  const language = useLanguage();
  const words = useWords(WORDS);
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return (
    <header className="flex min-h-16 items-center justify-between gap-3 px-5">
      <Brand name={words.brand} />
      <button
        type="button"
        lang={words.other}
        onClick={() => chosenLanguage.set(language === 'bn' ? 'en' : 'bn')}
        className="min-h-12 rounded-full bg-tint px-5 font-semibold text-brand active:brightness-90"
      >
        {words.otherName}
      </button>
    </header>
  );
}

/** Public pages use the phone's own fonts, Bengali included, which saves about 100 kB of the reader's data. */
export function PublicFrame({ children }: { children: ReactNode }) {
  return (
    <div className="mx-auto flex min-h-dvh max-w-lg flex-col bg-white font-phone">
      {useInBrowser() ? (
        <>
          <Header />
          <main className="flex grow flex-col">{children}</main>
        </>
      ) : (
        <p role="status" className="m-auto text-muted">
          <span lang="bn">খুলছে</span> · Loading
        </p>
      )}
    </div>
  );
}
