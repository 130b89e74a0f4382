import { invariant } from 'es-toolkit';

import { exportProductionBundles } from './export-production-bundles';

for (const { platform, sources } of await exportProductionBundles()) {
  invariant(
    sources.includes('/index.ts'),
    `The ${platform} source map does not list /index.ts, so its paths cannot be checked.`,
  );
  const developmentSources = sources.filter((source) => /^\/(dev|e2e)\//.test(source));
  invariant(
    developmentSources.length === 0,
    `The ${platform} bundle holds development modules: ${developmentSources.join(', ')}`,
  );
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}
