import type { XmlTrackReader } from './xml-track-reader';
import { parseXmlName, parseXmlNumber, parseXmlTime } from './xml-values';
import type { TrackPoint } from '../../route/route-geometry';
import { createTrackPoint, validateElevation } from '../track-point';

const createEmptyFields = () => ({ lat: '', lon: '', elevation: '', time: '' });

export function createTcxReader(getParentName: () => string): XmlTrackReader {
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

  function setCourseName(text: string) {
    courseName ??= parseXmlName(text);
  }

  return {
    openElement(name) {
      switch (name) {
        case 'Trackpoint':
          fields = createEmptyFields();
          break;
        case 'LatitudeDegrees':
          return (text) => (fields.lat = text);
        case 'LongitudeDegrees':
          return (text) => (fields.lon = text);
        case 'AltitudeMeters':
          return (text) => (fields.elevation = text);
        case 'Time':
          return (text) => (fields.time = text);
        case 'Name':
          return getParentName() === 'Course' ? setCourseName : null;
        case 'Course':
          isCourse = true;
      }
      return null;
    },

    closeElement(name) {
      if (name === 'Trackpoint') addPoint();
    },

    getResult: () => ({ name: courseName, points, isCourse }),
  };
}
