import { expect, test } from 'vitest';

import { writeTcx } from '@dev/fixtures/route-files';

import { parseXmlFile } from './parse-xml-file';
import { runToCompletion } from '../../incremental-task';

const POSITION =
  '<Position><LatitudeDegrees>52</LatitudeDegrees><LongitudeDegrees>5</LongitudeDegrees></Position>';

const parseTcx = (content: string) =>
  runToCompletion(
    parseXmlFile(Buffer.from(`<TrainingCenterDatabase>${content}</TrainingCenterDatabase>`)),
  );

test('an activity gives its points', () => {
  const points = [{ lat: 52.25, lon: -5.5, elevationM: -3.5, time: Date.UTC(2027, 5, 15, 8) }];

  expect(runToCompletion(parseXmlFile(writeTcx(points)))).toMatchObject({
    points,
    isCourse: false,
  });
});

test('a course is marked as one, and has its name', () => {
  expect(parseTcx('<Courses><Course><Name>Dunes</Name></Course></Courses>')).toMatchObject({
    name: 'Dunes',
    isCourse: true,
  });
});

test('the name of the device is not that of the route', () => {
  expect(parseTcx('<Activity><Creator><Name>Edge 705</Name></Creator></Activity>').name).toBeNull();
});

test('course points are cues, not track points', () => {
  expect(parseTcx(`<Course><CoursePoint>${POSITION}</CoursePoint></Course>`).points).toEqual([]);
});

test('a point without a position is skipped, and its values do not carry over to the next', () => {
  const content = `<Trackpoint><AltitudeMeters>7</AltitudeMeters></Trackpoint><Trackpoint>${POSITION}</Trackpoint>`;

  expect(parseTcx(content).points).toEqual([{ lat: 52, lon: 5, elevationM: null, time: null }]);
});
