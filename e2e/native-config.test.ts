import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { describe, expect, test } from 'vitest';

async function runExpo(args: string[], environment = {}) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    NODE_ENV: undefined,
    ...environment,
  };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['node_modules/expo/bin/cli', ...args],
    { env },
  );
  return stdout;
}

// Introspection runs the config plugins without a native SDK.
const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

function listIntentData(action: string, attribute: string) {
  return application.activity[0]['intent-filter']
    .filter((filter) => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
    .flatMap((filter) => filter.data.map((data) => data.$[`android:${attribute}`]))
    .filter(Boolean);
}

const listPermissions = (mergeRule?: string) =>
  manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

describe('iOS', () => {
  test('adopts the scene life cycle, which the iOS 27 SDK requires at launch', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  test('declares only the permissions of Save Image and of the development client', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(new Set(usageKeys)).toEqual(
      new Set(['NSPhotoLibraryAddUsageDescription', 'NSLocalNetworkUsageDescription']),
    );
  });

  test('opens GPX, TCX and FIT files', () => {
    const [{ LSItemContentTypes: openedTypes }] = infoPlist.CFBundleDocumentTypes;
    const extensions = infoPlist.UTImportedTypeDeclarations.filter((type) =>
      openedTypes.includes(type.UTTypeIdentifier),
    ).flatMap((type) => type.UTTypeTagSpecification['public.filename-extension']);

    expect(extensions).toEqual(['gpx', 'tcx', 'fit']);
  });

  test('receives a copy of an opened file, never the original', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('shares an app group with its share extension', () => {
    const expected = {
      'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
    };

    expect(entitlements).toEqual(expected);
    expect(config.extra.eas.build.experimental.ios.appExtensions).toMatchObject([
      { entitlements: expected },
    ]);
  });

  test('handles ridevane: links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('ridevane');
  });

  test('permits the background task', () => {
    expect(infoPlist.UIBackgroundModes).toContain('processing');
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('keeps AsyncStorage out of backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('declares no tracking and no data linked to the rider', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        { NSPrivacyCollectedDataTypeLinked: false, NSPrivacyCollectedDataTypeTracking: false },
      ],
    });
  });
});

describe('Android', () => {
  test('declares only the network and vibration permissions', () => {
    expect(listPermissions()).toEqual(['INTERNET', 'VIBRATE']);
  });

  test('removes the location permissions that the map library adds', () => {
    expect(listPermissions('remove')).toEqual(
      expect.arrayContaining(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']),
    );
  });

  test.each(['VIEW', 'SEND'])('accepts typed and untyped route files by %s', (action) => {
    expect(listIntentData(action, 'mimeType')).toEqual(
      expect.arrayContaining([
        'application/gpx+xml',
        'application/vnd.garmin.tcx+xml',
        'application/vnd.ant.fit',
        'application/octet-stream',
      ]),
    );
  });

  test('opens only ridevane: links and content: files', () => {
    expect(listIntentData('VIEW', 'scheme')).toEqual(['ridevane', 'content']);
  });

  test('does not mirror its English screens on a right-to-left phone', () => {
    expect(config._internal.modResults.android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  test('keeps its data out of backups and device transfers', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });
});

test.each(['EXPO_PUBLIC_SERVER_URL', 'EXPO_PUBLIC_MAPBOX_TOKEN'])(
  'a production bundle fails to build without %s',
  async (name) => {
    const environment = {
      EXPO_PUBLIC_SERVER_URL: 'https://ridevane.example',
      EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.test',
      [name]: undefined,
    };
    const outputDirectory = `test-results/export-without-${name}`;

    await expect(runExpo(['export', '--output-dir', outputDirectory], environment)).rejects.toThrow(
      `at ${name}`,
    );
  },
);
