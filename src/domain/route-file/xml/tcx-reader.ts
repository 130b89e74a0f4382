import type { XmlTrackReader } from './xml-track-reader';
import { parseXmlName, parseXmlNumber, parseXmlTime } from './xml-values';
import type { TrackPoint } from '../../route/route-geometry';
import { createTrackPoint, validateElevation } from '../track-point';

const createEmptyFields = () => ({ lat: '', lon: '', elevation: '', time: '' });

export function createTcxReader(): XmlTrackReader {
  const points: TrackPoint[] = [];
  let courseName: string | null = null;
  let isCourse = false;
  let fields = createEmptyFields();

  function addPoint() {
    const point = createTrackPoint(parseXmlNumber(fields.lat), parseXmlNumber(fields.lon));
    if (!point) return;
    point.elevationM = validateElevation(parseXmlNumber(fields.elevation));
    point.time = parseXmlTime(fields.time);
    points.push(point);
  }

  return {
    openElement(name) {
      if (name === 'Trackpoint') fields = createEmptyFields();
      else if (name === 'Course') isCourse = true;
    },

    closeElement(name, text, parentName) {
      switch (name) {
        case 'LatitudeDegrees':
          fields.lat = text;
          break;
        case 'LongitudeDegrees':
          fields.lon = text;
          break;
        case 'AltitudeMeters':
          fields.elevation = text;
          break;
        case 'Time':
          fields.time = text;
          break;
        case 'Trackpoint':
          addPoint();
          break;
        case 'Name':
          if (parentName === 'Course') courseName ??= parseXmlName(text);
      }
    },

    getResult: () => ({ name: courseName, points, isCourse }),
  };
}
