import { createParamDecorator, Injectable, type PipeTransform } from '@nestjs/common';
import { requestOf } from '../common/access.ts';
import { Config } from '../config/config.ts';

@Injectable()
class PublicUrlFirst implements PipeTransform<string, string> {
  constructor(private readonly config: Config) {}

  transform(requestOrigin: string): string {
    return this.config.publicUrl ?? requestOrigin;
  }
}

const RequestOrigin = createParamDecorator((_: unknown, context) => {
  const request = requestOf(context);
  return `${request.protocol}://${request.host}`;
});

/** Where links for customers and sellers point: the public address, else the one that staff are using. */
export const LinkOrigin = () => RequestOrigin(PublicUrlFirst);
