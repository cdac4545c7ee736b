import { Catch, HttpException, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { RefusalCode } from '@partner/domain/refusals/catalog';
import type { Response } from 'express';
import { isOutage } from '../database/outage.ts';
import { invalid, Refusal } from './refusal.ts';

const logger = new Logger('Request');

const CODE_BY_STATUS: Record<number, RefusalCode> = {
  404: 'not_found',
  413: 'too_large',
  429: 'too_many_requests',
};

export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // Express's body readers throw plain errors that carry a status.
  const status = error instanceof HttpException ? error.getStatus() : (error as { status?: number }).status;
  if (status && status < 500) {
    const code = CODE_BY_STATUS[status];
    return code ? new Refusal(code) : invalid({ body: 'invalid' });
  }
  logger.error(error);
  return new Refusal(isOutage(error) ? 'unavailable' : 'server_error');
}

@Catch()
export class RefusalFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const { status, answer } = toRefusal(error);
    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) return void response.destroy();
    if (answer.retryAfterMs) response.set('Retry-After', String(Math.ceil(answer.retryAfterMs / 1000)));
    response.status(status).json(answer);
  }
}
