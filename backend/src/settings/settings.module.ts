import { Module } from '@nestjs/common';
import { StaffModule } from '../staff/staff.module.ts';
import { SettingsController } from './settings.controller.ts';
import { SettingsEditor } from './settings.service.ts';

@Module({ imports: [StaffModule], controllers: [SettingsController], providers: [SettingsEditor] })
export class SettingsModule {}
