import { Body, Controller, Get, HttpCode, Post, Query, UploadedFile } from '@nestjs/common';
import { pageQuery, type Page, type PageQuery } from '@partner/domain/contract/fields';
import {
  messageBody,
  seenBody,
  type MessageBody,
  type SeenBody,
  type SupportMessage,
  type ThreadState,
} from '@partner/domain/contract/support';
import { Caller, ForPartner, type PartnerCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { PhotoUpload, type Upload } from '../images/photo-upload.ts';
import { Chat } from './chat.service.ts';
import { partnerMessage } from './message-views.ts';

@Controller('support')
@ForPartner()
export class SupportController {
  constructor(private readonly chat: Chat) {}

  @Get('messages')
  history(
    @Caller() partner: PartnerCaller,
    @Query({ schema: pageQuery }) query: PageQuery,
  ): Promise<Page<SupportMessage>> {
    return this.chat.history(partner.id, query, partnerMessage);
  }

  @Post('messages')
  @ForPartner('queued')
  @PhotoUpload('image')
  async send(
    @Idempotent() attempt: Attempt,
    @Caller() partner: PartnerCaller,
    @Body({ schema: messageBody }) body: MessageBody,
    @UploadedFile() image: Upload,
  ): Promise<SupportMessage> {
    return partnerMessage(await this.chat.send(attempt, partner, partner.id, { ...body, image }));
  }

  @Get('thread')
  state(@Caller() partner: PartnerCaller): Promise<ThreadState> {
    return this.chat.state(partner.id);
  }

  @Post('read')
  @HttpCode(200)
  read(@Caller() partner: PartnerCaller, @Body({ schema: seenBody }) body: SeenBody): Promise<ThreadState> {
    return this.chat.markRead(partner.id, body.number);
  }
}
