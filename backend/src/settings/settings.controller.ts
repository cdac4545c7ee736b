import { Body, Controller, Get, Put } from '@nestjs/common';
import { settingsBody, type PublicConfig, type Settings } from '@partner/domain/contract/settings';
import { Caller, ForStaff, Public, type StaffCaller } from '../common/access.ts';
import { Clock } from '../common/clock.ts';
import { Config } from '../config/config.ts';
import { Database } from '../database/database.ts';
import { readSettings, SettingsEditor } from './settings.service.ts';

@Controller()
export class SettingsController {
  constructor(
    private readonly config: Config,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly editor: SettingsEditor,
  ) {}

  @Get('config')
  @Public()
  async publicConfig(): Promise<PublicConfig> {
    const { basePay, perKm, helpline, erasureDays } = await readSettings(this.database.db);
    return {
      basePay,
      perKm,
      helpline,
      erasureDays,
      demo: this.config.mode === 'demo',
      mapboxToken: this.config.mapboxToken,
      passkeys: this.config.passkeys !== null,
      serverTime: this.clock.now().toISOString(),
    };
  }

  @Get('ops/settings')
  @ForStaff('operations', 'support')
  read(): Promise<Settings> {
    return readSettings(this.database.db);
  }

  @Put('ops/settings')
  @ForStaff()
  change(
    @Caller() staff: StaffCaller,
    @Body({ schema: settingsBody }) changes: Partial<Settings>,
  ): Promise<Settings> {
    return this.editor.change(staff, changes);
  }
}
