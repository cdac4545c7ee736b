import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { Request, Response } from 'express';
import { Config } from '../config/config.ts';

/** Tells Android and iOS which app may use this domain's passkeys. Both look outside the API's prefix. */
@Injectable()
export class AppLinks implements OnModuleInit {
  constructor(
    private readonly config: Config,
    private readonly host: HttpAdapterHost,
  ) {}

  onModuleInit(): void {
    const { androidApp, iosAppId } = this.config.passkeys ?? {};
    if (androidApp) {
      this.publish('assetlinks.json', [
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: androidApp.package,
            sha256_cert_fingerprints: androidApp.fingerprints,
          },
        },
      ]);
    }
    if (iosAppId) this.publish('apple-app-site-association', { webcredentials: { apps: [iosAppId] } });
  }

  private publish(name: string, content: object): void {
    this.host.httpAdapter.get(`/.well-known/${name}`, (_: Request, response: Response) =>
      response.json(content),
    );
  }
}
