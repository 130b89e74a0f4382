import { describe, expect, test } from 'vitest';

import { parseXmlFile } from './parse-xml-file';
import { runToCompletion } from '../../incremental-task';

const parseGpx = (content: string) =>
  runToCompletion(parseXmlFile(Buffer.from(`<gpx>${content}</gpx>`)));
const parseLatitudes = (content: string) => parseGpx(content).points.map((point) => point.lat);
const writeTrack = (content: string) =>
  `<trk><trkseg><trkpt lat="1" lon="5"/>${content}<trkpt lat="2" lon="5"/></trkseg></trk>`;

describe('points', () => {
  test('have a position, an elevation and a time', () => {
    const point = `<trkpt lon='-5.5' lat = "52.25"><ele> -3.5 </ele><time>
      2027-06-15T10:00:00.250+02:00
    </time></trkpt>`;

    expect(parseGpx(writeTrack(point)).points[1]).toEqual({
      lat: 52.25,
      lon: -5.5,
      elevationM: -3.5,
      time: Date.UTC(2027, 5, 15, 8, 0, 0, 250),
    });
  });

  test('can have decimal commas', () => {
    const point = '<trkpt lat="52,25" lon="-5,5"><ele>3,5</ele></trkpt>';

    expect(parseGpx(writeTrack(point)).points[1]).toMatchObject({
      lat: 52.25,
      lon: -5.5,
      elevationM: 3.5,
    });
  });

  test('take nothing from a waypoint that follows them', () => {
    const { points } = parseGpx(`${writeTrack('')}<wpt lat="3" lon="5"><ele>7</ele></wpt>`);

    expect(points[1].elevationM).toBeNull();
  });

  test('of several tracks are merged in order', () => {
    expect(parseLatitudes(writeTrack('') + writeTrack('<trkpt lat="3" lon="5"/>'))).toEqual([
      1, 2, 1, 3, 2,
    ]);
  });

  test('come from the track when the file also has a route', () => {
    expect(
      parseLatitudes(
        `<rte><rtept lat="8" lon="5"/><rtept lat="9" lon="5"/></rte>${writeTrack('')}`,
      ),
    ).toEqual([1, 2]);
  });

  test('of a route include Garmin’s shaping points', () => {
    const route = `<rte>
      <rtept lat="1" lon="5"><extensions><gpxx:RoutePointExtension>
        <gpxx:rpt lat="2" lon="5"/>
      </gpxx:RoutePointExtension></extensions></rtept>
      <rtept lat="3" lon="5"/>
    </rte>`;

    expect(parseLatitudes(route)).toEqual([1, 2, 3]);
  });

  test('do not include waypoints', () => {
    expect(parseLatitudes('<wpt lat="1" lon="5"/><wpt lat="2" lon="5"/>')).toEqual([]);
  });

  test.each([
    'lat="0" lon="0"',
    'lat="91" lon="5"',
    'lat="3" lon="181"',
    'lat="" lon="5"',
    'lat="3"',
    'lat="3 N" lon="5"',
  ])('with %s are skipped, with their elevation', (attributes) => {
    const { points } = parseGpx(writeTrack(`<trkpt ${attributes}><ele>7</ele></trkpt>`));

    expect(points.map((point) => point.elevationM)).toEqual([null, null]);
  });

  test.each(['', 'NaN', '-32768', '1e25'])('have no elevation when it is "%s"', (text) => {
    expect(
      parseGpx(writeTrack(`<trkpt lat="3" lon="5"><ele>${text}</ele></trkpt>`)).points[1]
        .elevationM,
    ).toBeNull();
  });
});

describe('the name', () => {
  test('is that of the first named track', () => {
    const content = `<metadata><name>File</name></metadata>
      <trk><name/></trk><trk><name>Day 1</name></trk><trk><name>Day 2</name></trk>`;

    expect(parseGpx(content).name).toBe('Day 1');
  });

  test('falls back to that of the file', () => {
    expect(parseGpx(`<metadata><name>File</name></metadata>${writeTrack('')}`).name).toBe('File');
  });

  test('is never that of the author or a waypoint', () => {
    expect(
      parseGpx(
        '<metadata><author><name>Club</name></author></metadata><wpt><name>Café</name></wpt>',
      ).name,
    ).toBeNull();
  });
});
