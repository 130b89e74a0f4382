import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { BrowserContext } from '@playwright/test';
import express from 'express';

import { startHttpServer } from '../../server/src/http/http-server.ts';
import { runExpoExport } from '../bundles/run-expo-export';
import type { DevOptions } from '../entry/dev-options';
import { createFakeClock } from '../fakes/fake-clock';
import { type BackendOptions, startBackend } from '../server/start-backend';

/** Sunday 16 May 2027, 07:00 in Amsterdam. */
const PREVIEW_NOW = Date.parse('2027-05-16T05:00:00Z');

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-NL',
  timezoneId: 'Europe/Amsterdam',
};

/** Serves an optimised build of the dev entry with its own backend, on free ports and a fixed clock. */
export async function startPreview(backendOptions: BackendOptions = {}) {
  const backend = await startBackend({ clock: createFakeClock(PREVIEW_NOW), ...backendOptions });
  const directory = await mkdtempDisposable(path.join(tmpdir(), 'ridevane-preview-'));
  const app = express()
    .disable('x-powered-by')
    .use(express.static(directory.path))
    .use((_request, response) => response.sendFile('index.html', { root: directory.path }));
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const close = () => Promise.all([server.close(), backend.close(), directory.remove()]);
  try {
    await runExpoExport(['--platform', 'web', '--output-dir', directory.path, 'dev']);
  } catch (error) {
    await close();
    throw error;
  }

  return {
    url: `http://127.0.0.1:${server.port}`,
    backend,
    close,
    /** Points the app in `context` at this backend and clock. */
    configureContext: (context: BrowserContext, options: Partial<DevOptions> = {}) =>
      context.addInitScript(
        (overrides) => {
          globalThis.devOptionOverrides = overrides;
        },
        { serverPort: backend.port, now: PREVIEW_NOW, ...options },
      ),
  };
}

export type Preview = Awaited<ReturnType<typeof startPreview>>;
