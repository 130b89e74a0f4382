import { MAX_ROUTE_DISTANCE_M } from '@/domain/route/distance-limit';
import type { RouteImportErrorCode } from '@/domain/route/route-import-error';
import { MAX_FILE_SIZE_MB } from '@/domain/route-file/file-size-limit';
import type { Units } from '@/domain/units/units';

import { formatDistance } from '../units/format-measurement';

const NO_TRACK_POINTS_TITLE = 'No track points found';

export function describeImportError(code: RouteImportErrorCode, units: Units) {
  switch (code) {
    case 'no-track-points':
      return {
        title: NO_TRACK_POINTS_TITLE,
        detail:
          'This file has no line to follow. Indoor rides, workouts and waypoint lists don’t have one.',
      };
    case 'unsupported-format':
      return {
        title: NO_TRACK_POINTS_TITLE,
        detail:
          'This isn’t a GPX, TCX or FIT file. It may be empty, damaged, a saved web page or a ZIP of several files. Export the route again on its own, in one of those formats.',
      };
    case 'too-large':
      return {
        title: 'This file is too large',
        detail: `Files can be up to ${MAX_FILE_SIZE_MB} MB once unzipped. Try a FIT export, which is much smaller.`,
      };
    case 'route-too-long':
      return {
        title: 'This route is too long',
        detail: `Routes can be up to ${formatDistance(MAX_ROUTE_DISTANCE_M, units)}. Split it into stages and import each one.`,
      };
    case 'unreadable-file':
      return {
        title: 'Couldn’t open this file',
        detail:
          'It may have moved or still be downloading. Save it to your phone, then choose it again.',
      };
  }
}
