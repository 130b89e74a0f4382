import { inspectFiles } from './inspect-files';
import { parseInspectOptions, USAGE } from './inspect-options';

try {
  const results = inspectFiles(parseInspectOptions(process.argv.slice(2)));
  for (const result of results) console.log(JSON.stringify(result));
  process.exitCode = results.some((result) => 'error' in result) ? 1 : 0;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  console.error(USAGE);
  process.exitCode = 2;
}
