import { MapView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { computeScenarioDetail } from '@dev/fixtures/route-detail';

import { createMapboxRouteMap } from './create-mapbox-route-map';
import { MAP_LOAD_TIMEOUT_MILLISECONDS } from './use-map-loading';
import { getMapSource, layOutMap } from '../../../e2e/support/mapbox';

const RouteMap = createMapboxRouteMap('pk.test');
const { windMap } = computeScenarioDetail();
const takeSnap = jest.spyOn(MapView.prototype, 'takeSnap');

jest.useFakeTimers();

async function renderMap() {
  const onSnapshot = jest.fn();
  render(
    <QueryClientProvider client={new QueryClient()}>
      <RouteMap windMap={windMap} onSnapshot={onSnapshot} />
    </QueryClientProvider>,
  );
  const map = await layOutMap();
  const emitEvents = (...names: string[]) =>
    act(async () => {
      for (const name of names) fireEvent(map, name);
    });
  return { map, onSnapshot, emitEvents };
}

test('sets the token and turns telemetry off before it shows a map', async () => {
  await renderMap();

  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('keeps the logo and the attribution', async () => {
  const { map } = await renderMap();

  expect(map.instance.props).toMatchObject({ logoEnabled: true, attributionEnabled: true });
});

test('draws the track on an inline style when the remote style fails', async () => {
  const { map, emitEvents } = await renderMap();

  await emitEvents('mapLoadingError');

  expect(map.props.styleURL).toBeUndefined();
  expect(JSON.parse(map.props.styleJSON).sources).toEqual({});
  expect(getMapSource('wind-runs').props.shape).toBe(windMap.windRuns);
});

test('uses the inline style when the remote style times out', async () => {
  const { map } = await renderMap();

  act(() => jest.advanceTimersByTime(MAP_LOAD_TIMEOUT_MILLISECONDS));

  expect(map.props.styleURL).toBeUndefined();
});

test('keeps a loaded style when a tile fails', async () => {
  const { map, emitEvents } = await renderMap();

  await emitEvents('didFinishLoadingStyle', 'mapLoadingError');

  expect(map.props.styleJSON).toBeUndefined();
});

test('fits the camera to the route again when the style has loaded', async () => {
  const { updateCameraStop } = NativeModules.RNMBXCameraModule;
  const { emitEvents } = await renderMap();
  updateCameraStop.mockClear();

  await emitEvents('didFinishLoadingStyle');

  const { features } = JSON.parse(updateCameraStop.mock.lastCall[1].bounds);
  expect(features.map(({ geometry }) => geometry.coordinates)).toEqual([
    windMap.bounds.ne,
    windMap.bounds.sw,
  ]);
});

describe('onSnapshot', () => {
  const SNAPSHOT_URI = 'data:image/png;base64,AAAA';

  beforeEach(() => {
    takeSnap.mockResolvedValue(SNAPSHOT_URI);
  });

  test('receives the URI once, when the map is idle', async () => {
    const { onSnapshot, emitEvents } = await renderMap();

    await emitEvents('didFinishLoadingStyle', 'mapIdle', 'mapIdle');

    expect(onSnapshot.mock.calls).toEqual([[SNAPSHOT_URI]]);
  });

  test('leaves no image of the route on disk', async () => {
    const { emitEvents } = await renderMap();

    await emitEvents('didFinishLoadingStyle', 'mapIdle');

    expect(takeSnap).toHaveBeenLastCalledWith(false);
  });

  test('receives null when a tile fails', async () => {
    const { onSnapshot, emitEvents } = await renderMap();

    await emitEvents('didFinishLoadingStyle', 'mapLoadingError', 'mapIdle');

    expect(onSnapshot.mock.calls).toEqual([[null]]);
  });

  test('receives null when the snapshot fails', async () => {
    takeSnap.mockRejectedValue(new Error('snapshot failed'));
    const { onSnapshot, emitEvents } = await renderMap();

    await emitEvents('didFinishLoadingStyle', 'mapIdle');

    expect(onSnapshot.mock.calls).toEqual([[null]]);
  });
});
