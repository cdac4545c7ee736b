import { Module } from '@nestjs/common';
import { ImagesModule } from '../images/images.module.ts';
import { PartnersModule } from '../partners/partners.module.ts';
import { StaffModule } from '../staff/staff.module.ts';
import { Chat } from './chat.service.ts';
import { InboxController } from './inbox.controller.ts';
import { Inbox } from './inbox.service.ts';
import { SupportController } from './support.controller.ts';
import { SupportGateway } from './support.gateway.ts';

@Module({
  imports: [ImagesModule, PartnersModule, StaffModule],
  controllers: [SupportController, InboxController],
  providers: [Chat, Inbox, SupportGateway],
})
export class SupportModule {}
