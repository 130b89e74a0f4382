import type { XmlAttributes, XmlTrackReader } from './xml-track-reader';
import { parseXmlName, parseXmlNumber, parseXmlTime } from './xml-values';
import type { TrackPoint } from '../../route/route-geometry';
import { createTrackPoint, validateElevation } from '../track-point';

/** In order of preference. GPX 1.0 has no `metadata`, and names the file directly under `gpx`. */
const NAME_PARENTS = ['trk', 'rte', 'metadata', 'gpx'];

function addPoint(points: TrackPoint[], { lat, lon }: XmlAttributes) {
  const point = createTrackPoint(parseXmlNumber(lat), parseXmlNumber(lon));
  if (point) points.push(point);
  return point;
}

export function createGpxReader(): XmlTrackReader {
  const trackPoints: TrackPoint[] = [];
  const routePoints: TrackPoint[] = [];
  const namesByParent = new Map<string | undefined, string | null>();
  let currentPoint: TrackPoint | null = null;

  return {
    openElement(name, attributes) {
      switch (name) {
        case 'trkpt':
          currentPoint = addPoint(trackPoints, attributes);
          break;
        case 'rtept':
          currentPoint = addPoint(routePoints, attributes);
          break;
        // Garmin keeps the road between two route points in this extension.
        case 'rpt':
          addPoint(routePoints, attributes);
      }
    },

    closeElement(name, text, parentName) {
      if (parentName === 'trkpt' || parentName === 'rtept') {
        if (!currentPoint) return;
        if (name === 'ele') currentPoint.elevationM = validateElevation(parseXmlNumber(text));
        else if (name === 'time') currentPoint.time = parseXmlTime(text);
      } else if (name === 'name' && !namesByParent.get(parentName)) {
        namesByParent.set(parentName, parseXmlName(text));
      }
    },

    getResult() {
      // A file with both holds the same ride twice, and the track is the more detailed.
      const hasTrack = trackPoints.length >= 2;
      const names = NAME_PARENTS.map((parentName) => namesByParent.get(parentName));
      return {
        name: names.find(Boolean) ?? null,
        points: hasTrack ? trackPoints : routePoints,
        isCourse: !hasTrack,
      };
    },
  };
}
