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

export function createGpxReader(getParentName: () => string): XmlTrackReader {
  const trackPoints: TrackPoint[] = [];
  const routePoints: TrackPoint[] = [];
  const namesByParent = new Map<string, string | null>();
  let currentPoint: TrackPoint | null = null;

  // The first value wins, because an extension of the point can reuse an element name.
  function setElevation(text: string) {
    if (currentPoint) currentPoint.elevationM ??= validateElevation(parseXmlNumber(text));
  }

  function setTime(text: string) {
    if (currentPoint) currentPoint.time ??= parseXmlTime(text);
  }

  function createNameHandler(parentName: string) {
    if (namesByParent.get(parentName)) return null;
    return (text: string) => namesByParent.set(parentName, parseXmlName(text));
  }

  return {
    openElement(name, attributes) {
      switch (name) {
        case 'trkpt':
          currentPoint = addPoint(trackPoints, attributes);
          break;
        case 'ele':
          return setElevation;
        case 'time':
          return setTime;
        case 'name':
          return createNameHandler(getParentName());
        case 'rtept':
          currentPoint = addPoint(routePoints, attributes);
          break;
        // Garmin keeps the road between two route points in this extension.
        case 'rpt':
          addPoint(routePoints, attributes);
          break;
        case 'wpt':
          currentPoint = null;
      }
      return null;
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
