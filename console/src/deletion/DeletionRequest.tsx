import type { OtpRequested } from '@partner/domain/contract/auth';
import type { AccountClosed } from '@partner/domain/contract/deletion';
import { parseCode } from '@partner/domain/rules/digits';
import { formatPhone, parseMobilePhone } from '@partner/domain/rules/phone';
import { indiaDay } from '@partner/domain/rules/time';
import { useState } from 'react';
import { useConfig } from '@/lib/config';
import { http, newKey } from '@/lib/http';
import { useWords } from '@/public/language';
import { PublicButton } from '@/public/PublicButton';
import { Notice } from '@/ui/Notice';
import { OneFieldForm } from './OneFieldForm';
import { WORDS } from './words';

export function DeletionRequest() {
  const words = useWords(WORDS);
  const config = useConfig();
  const [phone, setPhone] = useState('');
  /** `key` lets a request whose answer was lost be sent again with the code that it used up. */
  const [asked, setAsked] = useState<{ via: OtpRequested['via']; key: string } | null>(null);
  const [closed, setClosed] = useState<AccountClosed | null>(null);

  async function askCode(number: string) {
    const { via } = await http<OtpRequested>('/auth/otp/request', {
      method: 'POST',
      body: { phone: number },
    });
    setPhone(number);
    setAsked({ via, key: newKey() });
  }

  async function close(code: string, key: string) {
    const request = { method: 'POST', body: { phone, code }, headers: { 'Idempotency-Key': key } } as const;
    setClosed(await http<AccountClosed>('/deletion-requests', request));
  }

  return (
    <div className="space-y-4 px-5 pt-2 pb-8">
      <title>{words.title}</title>
      <h1 className="text-2xl font-bold">{closed ? words.closed : words.title}</h1>
      {closed ? (
        <Notice tone="good">
          {words.erasedAfter.replace('{date}', indiaDay(closed.eraseAfter).split('-').reverse().join('/'))}
        </Notice>
      ) : (
        <>
          <p className="text-muted">{words.about}</p>
          <ul className="list-disc space-y-1 pl-5">
            {words.effects.map((effect) => (
              <li key={effect}>{effect.replace('{days}', String(config?.erasureDays ?? '…'))}</li>
            ))}
          </ul>
          {asked ? (
            <>
              <Notice tone="moving">{words.codeVia[asked.via].replace('{phone}', formatPhone(phone))}</Notice>
              <OneFieldForm
                label={words.code}
                button={words.confirm}
                input={{ inputMode: 'numeric', autoComplete: 'one-time-code', autoFocus: true }}
                rule={(code) => parseCode(code, 6)}
                onSubmit={(code) => close(code, asked.key)}
              />
              <PublicButton soft onClick={() => setAsked(null)}>
                {words.again}
              </PublicButton>
            </>
          ) : (
            <OneFieldForm
              label={words.phone}
              button={words.askCode}
              input={{ type: 'tel', autoComplete: 'tel', defaultValue: phone }}
              rule={parseMobilePhone}
              onSubmit={askCode}
            />
          )}
          {config?.helpline && (
            <p>
              {words.helpline}{' '}
              <a className="link whitespace-nowrap" href={`tel:${config.helpline}`}>
                {formatPhone(config.helpline)}
              </a>
            </p>
          )}
        </>
      )}
    </div>
  );
}
