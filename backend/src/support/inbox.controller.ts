import { Body, Controller, Get, HttpCode, Post, Query, UploadedFile } from '@nestjs/common';
import { pageQuery, type Page, type PageQuery } from '@partner/domain/contract/fields';
import {
  inboxQuery,
  messageBody,
  seenBody,
  type DeskMessage,
  type InboxQuery,
  type InboxSummary,
  type InboxThread,
  type MessageBody,
  type SeenBody,
  type ThreadDetail,
} from '@partner/domain/contract/support';
import { Caller, ForStaff, type StaffCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { IdParam } from '../common/validation.ts';
import { PhotoUpload, type Upload } from '../images/photo-upload.ts';
import { Chat } from './chat.service.ts';
import { Inbox } from './inbox.service.ts';
import { deskMessage } from './message-views.ts';

@Controller('ops/support')
@ForStaff('support')
export class InboxController {
  constructor(
    private readonly chat: Chat,
    private readonly inbox: Inbox,
  ) {}

  @Get('summary')
  summary(): Promise<InboxSummary> {
    return this.inbox.summary();
  }

  @Get('threads')
  list(@Query({ schema: inboxQuery }) query: InboxQuery): Promise<Page<InboxThread>> {
    return this.inbox.list(query);
  }

  @Get('threads/:partnerId')
  detail(@IdParam('partnerId') partnerId: string): Promise<ThreadDetail> {
    return this.inbox.detail(partnerId);
  }

  @Get('threads/:partnerId/messages')
  history(
    @IdParam('partnerId') partnerId: string,
    @Query({ schema: pageQuery }) query: PageQuery,
  ): Promise<Page<DeskMessage>> {
    return this.chat.history(partnerId, query, deskMessage);
  }

  @Post('threads/:partnerId/messages')
  @PhotoUpload('image')
  async reply(
    @Idempotent() attempt: Attempt,
    @Caller() staff: StaffCaller,
    @IdParam('partnerId') partnerId: string,
    @Body({ schema: messageBody }) body: MessageBody,
    @UploadedFile() image: Upload,
  ): Promise<DeskMessage> {
    return deskMessage(await this.chat.send(attempt, staff, partnerId, { ...body, image }));
  }

  @Post('threads/:partnerId/answered')
  @HttpCode(200)
  markAnswered(
    @Caller() staff: StaffCaller,
    @IdParam('partnerId') partnerId: string,
    @Body({ schema: seenBody }) body: SeenBody,
  ): Promise<ThreadDetail> {
    return this.inbox.markAnswered(staff, partnerId, body.number);
  }
}
