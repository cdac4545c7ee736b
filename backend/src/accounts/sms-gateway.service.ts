import { Injectable, Logger } from '@nestjs/common';
import { HOUR, SECOND } from '@partner/domain/rules/time';
import { DomainEvents } from '../common/domain-events.ts';
import { Limits } from '../common/limits.ts';
import { Config } from '../config/config.ts';
import { Database, errorCode } from '../database/database.ts';

/** Under the app's 10 s, so that the partner is told why. */
const GATEWAY_TIMEOUT_MS = 8 * SECOND;
/** Apart from the ceiling on sign-in codes, which anyone can use up. */
const CUSTOMER_TEXTS = { name: 'customer-texts', max: 5000, windowMs: HOUR };

/** One pass, so that a value which looks like a placeholder stays text. */
const fill = (template: string, values: Record<string, string>): string =>
  template.replace(/\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder);

@Injectable()
export class SmsGateway {
  private readonly logger = new Logger(SmsGateway.name);
  private readonly sms: Config['sms'];

  constructor(config: Config, database: Database, events: DomainEvents, limits: Limits) {
    this.sms = config.sms;
    const customerText = this.sms?.customerText;
    if (!customerText) return;
    events.on('customerCodeIssued', ({ tx, phone, orderCode, trackingUrl, deliveryOtp }) => {
      const text = fill(customerText, { code: deliveryOtp, link: trackingUrl, order: orderCode });
      tx.afterCommit(() => {
        limits.spend(database.db, CUSTOMER_TEXTS).then(
          () => this.send(phone, text),
          (error: Error) => this.logger.warn(`No text for order ${orderCode}: ${error.message}`),
        );
      });
    });
  }

  get configured(): boolean {
    return this.sms !== null;
  }

  async sendCode(phone: string, code: string): Promise<boolean> {
    return this.sms !== null && this.send(phone, fill(this.sms.codeText, { code }));
  }

  /** Whether the gateway took the text. The address holds a code and a password, so it is never logged. */
  private async send(phone: string, text: string): Promise<boolean> {
    const values = Object.entries({ phone, digits: phone.slice(-10), text });
    const url = fill(
      this.sms?.url ?? '',
      Object.fromEntries(values.map(([name, value]) => [name, encodeURIComponent(value)])),
    );
    try {
      const answer = await fetch(url, { redirect: 'error', signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS) });
      await answer.body?.cancel();
      if (!answer.ok) this.logger.warn(`The SMS gateway refused a text with status ${answer.status}`);
      return answer.ok;
    } catch (error) {
      const cause = error instanceof DOMException ? error.name : (errorCode(error) ?? 'no answer');
      this.logger.warn(`The SMS gateway did not take a text: ${cause}`);
      return false;
    }
  }
}
