import { expect, onTestFinished, test } from 'vitest';

import { startTestBackend } from './start-test-backend';
import { createTemporaryDatabase } from '../database/manage-databases';
import { runQuery } from '../database/run-query';
import { SetupError } from '../stack/setup-error';

test('reports a failed migration as a setup error', async () => {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  await runQuery(url, 'CREATE TABLE cached_cells ()');

  await expect(startTestBackend({ environment: { DATABASE_URL: url } })).rejects.toThrow(
    SetupError,
  );
});
