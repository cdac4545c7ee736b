import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { ImagesController } from './images.controller.ts';
import { Images } from './images.service.ts';

@Module({ imports: [AuthModule], controllers: [ImagesController], providers: [Images], exports: [Images] })
export class ImagesModule {}
