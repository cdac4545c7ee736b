import { Module } from '@nestjs/common';
import { ImagesModule } from '../images/images.module.ts';
import { PartnersModule } from '../partners/partners.module.ts';
import { StaffModule } from '../staff/staff.module.ts';
import { Documents } from './documents.service.ts';
import { PartnerFiles } from './partner-files.service.ts';
import { RegistrationController } from './registration.controller.ts';
import { Registration } from './registration.service.ts';
import { ReviewController } from './review.controller.ts';
import { Review } from './review.service.ts';

@Module({
  imports: [ImagesModule, PartnersModule, StaffModule],
  controllers: [RegistrationController, ReviewController],
  providers: [Documents, PartnerFiles, Registration, Review],
  exports: [Documents],
})
export class DocumentsModule {}
