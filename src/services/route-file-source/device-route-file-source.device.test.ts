import { getDocumentAsync } from 'expo-document-picker';
import { addEventListener, getInitialURL } from 'expo-linking';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync } from 'expo-sharing';

import { MAX_FILE_SIZE_BYTES } from '@/domain/route-file/file-size-limit';

import { deviceRouteFileSource } from './device-route-file-source';

const mockFiles = new Map<string, Uint8Array>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-sharing', () => ({
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(() => mockFiles.clear()),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    name: uri.split('/').at(-1),
    size: mockFiles.get(uri)?.length ?? 0,
    bytes: async () => mockFiles.get(uri) ?? Promise.reject(new Error(`No file at ${uri}.`)),
    delete: () => mockFiles.delete(uri),
  })),
}));

const COPY_URI = 'file:///cache/copy';
const SHARE_URL = 'ridevane://expo-sharing';
const bytes = Uint8Array.of(1, 2, 3);
const expectedFile = { fileName: 'dunes.gpx', bytes };

const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  deviceRouteFileSource.clearIncomingFile();
});

describe('the picker', () => {
  beforeEach(() => {
    mockFiles.set(COPY_URI, bytes);
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: COPY_URI, name: 'dunes.gpx', lastModified: 0 }],
    });
  });

  test('gives the chosen file, and deletes its copy', async () => {
    expect(await deviceRouteFileSource.pickFile()).toEqual(expectedFile);
    expect(mockFiles.size).toBe(0);
  });

  test('gives null when cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceRouteFileSource.pickFile()).toBeNull();
  });

  test('refuses a file over the size limit', async () => {
    mockFiles.set(COPY_URI, new Uint8Array(MAX_FILE_SIZE_BYTES + 1));

    expect(await deviceRouteFileSource.pickFile()).toEqual({ errorCode: 'too-large' });
  });

  test('reports a file that cannot be read', async () => {
    mockFiles.clear();

    expect(await deviceRouteFileSource.pickFile()).toEqual({ errorCode: 'unreadable-file' });
  });

  test('opens once for a double tap', async () => {
    await Promise.all([deviceRouteFileSource.pickFile(), deviceRouteFileSource.pickFile()]);

    expect(getDocumentAsync).toHaveBeenCalledTimes(1);
  });
});

describe.each(['cold', 'warm'])('on a %s start', (start) => {
  async function openUrl(url: string) {
    jest.mocked(getInitialURL).mockResolvedValue(start === 'cold' ? url : null);
    deviceRouteFileSource.watchIncomingFiles();
    if (start === 'warm') jest.mocked(addEventListener).mock.lastCall[1]({ url });
    await flushPromises();
    return deviceRouteFileSource.getIncomingFile();
  }

  test('a shared file is read before its payload is cleared', async () => {
    mockFiles.set(COPY_URI, bytes);
    jest
      .mocked(getResolvedSharedPayloadsAsync)
      .mockResolvedValue([{ contentUri: COPY_URI, originalName: 'dunes.gpx' }]);

    expect(await openUrl(SHARE_URL)).toEqual(expectedFile);
    expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
  });

  test('shared text is an unsupported format', async () => {
    jest.mocked(getResolvedSharedPayloadsAsync).mockResolvedValue([{ contentUri: null }]);

    expect(await openUrl(SHARE_URL)).toEqual({ errorCode: 'unsupported-format' });
  });

  test('a share that was already handled is ignored', async () => {
    jest.mocked(getResolvedSharedPayloadsAsync).mockResolvedValue([]);

    expect(await openUrl(SHARE_URL)).toBeNull();
  });

  test.each([
    { url: 'file:///app/Documents/Inbox/dunes.gpx', isKept: false },
    { url: 'file:///elsewhere/dunes.gpx', isKept: true },
    { url: 'content://mail/Inbox/dunes.gpx', isKept: true },
  ])('"Open with" reads $url, and deletes only an Inbox copy', async ({ url, isKept }) => {
    mockFiles.set(url, bytes);

    expect(await openUrl(url)).toEqual(expectedFile);
    expect(mockFiles.has(url)).toBe(isKept);
  });

  test('a link to a screen is ignored', async () => {
    expect(await openUrl('ridevane://settings')).toBeNull();
  });
});
