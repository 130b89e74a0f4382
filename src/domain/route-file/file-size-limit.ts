import { RouteImportError } from '../route/route-import-error';

export const MAX_FILE_SIZE_MB = 20;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

export function assertFileSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new RouteImportError(
      'too-large',
      `sizeBytes ${sizeBytes} exceeds the limit of ${MAX_FILE_SIZE_BYTES}.`,
    );
  }
}
