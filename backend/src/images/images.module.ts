import { Module } from '@nestjs/common';
import { ImagesController } from './images.controller.ts';
import { Images } from './images.service.ts';

@Module({ controllers: [ImagesController], providers: [Images], exports: [Images] })
export class ImagesModule {}
