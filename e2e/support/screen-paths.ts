import { readdirSync } from 'node:fs';

/** The path of every screen in src/app, such as "/route/[id]/share", so a new one is tested too. */
export const SCREEN_PATHS = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+/.test(file))
  .map((file) => {
    const segments = file.replace('.tsx', '').split('/');
    return `/${segments.filter((name) => name !== 'index' && !name.startsWith('(')).join('/')}`;
  });
