import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessTokens } from './access-tokens.service.ts';
import { AccessGuard } from './access.guard.ts';
import { HandshakeGateway } from './handshake.gateway.ts';
import { Sessions } from './sessions.service.ts';

@Module({
  providers: [AccessTokens, Sessions, HandshakeGateway, { provide: APP_GUARD, useClass: AccessGuard }],
  exports: [Sessions],
})
export class AuthModule {}
