import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { extname, join } from 'node:path';
import { Router, type RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { contentPolicy } from './headers.ts';

/** Folders whose file names carry a hash of their content. */
const UNCHANGING = /[\\/](_next|_expo)[\\/]static[\\/]|[\\/]app[\\/]assets[\\/]/;

const policies = new Map<string, string>();

/** Next.js writes a page's data as inline scripts. Their hashes allow those and no others. */
function policyOf(page: string): string {
  const known = policies.get(page);
  if (known) return known;
  const scripts = [...readFileSync(page, 'utf8').matchAll(/<script\b[^>]*>(.*?)<\/script>/gs)];
  const hashes = scripts.flatMap(([, code]) =>
    code ? [createHash('sha256').update(code).digest('base64')] : [],
  );
  const policy = contentPolicy(hashes);
  policies.set(page, policy);
  return policy;
}

function setHeaders(response: ServerResponse, sentFile: string): void {
  const file = sentFile.replace(/\.(br|gz)$/, '');
  response.setHeader(
    'Cache-Control',
    UNCHANGING.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
  if (extname(file) === '.html') response.setHeader('Content-Security-Policy', policyOf(file));
}

const filesIn = (folder: string) =>
  expressStaticGzip(folder, { enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders } });

/** The phone app is one page that reads its screen from the address. */
const toAppPage: RequestHandler = (request, _response, next) => {
  if (!extname(request.path)) request.url = '/index.html';
  next();
};

function notFoundPage(page: string): RequestHandler {
  return (_request, response, next) => {
    if (!existsSync(page)) return next();
    setHeaders(response, page);
    response.status(404).type('html').send(readFileSync(page));
  };
}

/** The web builds of the app and the console, compressed when they were built. */
export function pages(built: string): Router {
  const app = filesIn(join(built, 'app'));
  return Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app', app, toAppPage, app)
    .use('/console', filesIn(join(built, 'console')), notFoundPage(join(built, 'console', '404.html')));
}
