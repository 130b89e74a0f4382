import type { RecordSource } from '@/domain/library/library-record';

import { PLATFORM_NAMES } from './connection/platform-names';

export const SOURCE_LABELS: Record<RecordSource, string> = { file: 'File', ...PLATFORM_NAMES };
