import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import difference from 'lodash/difference';
import union from 'lodash/union';

import { dependencies } from '@/package.json';

function runJsonCommand(command: string, environment = {}) {
  const options = { env: { ...process.env, EXPO_OFFLINE: '1', ...environment }, stdio: 'pipe' };
  return JSON.parse(execFileSync('npx', command.split(' '), options).toString());
}

/** Returns every match of the pattern's first group in the dependencies' copies of a file. */
function searchLibraryFiles(relativePath: string, pattern: RegExp): string[] {
  return Object.keys(dependencies)
    .map((packageName) => `node_modules/${packageName}/${relativePath}`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(pattern)].map((match) => match[1]));
}

const config = runJsonCommand('expo config --type introspect --json', {
  API_BASE_URL: 'https://sync.example.com',
});
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const applicationAttributes = manifest.application[0].$;

describe('Android manifest', () => {
  it('has exactly the permissions in use, once the libraries’ manifests are merged', () => {
    const entries = manifest['uses-permission'].map((entry) => entry.$);
    const requestedPermissions = union(
      entries.map((entry) => entry['android:name']),
      searchLibraryFiles(
        'android/src/main/AndroidManifest.xml',
        /<uses-permission[^>]*name="([^"]+)"/g,
      ),
    );
    const removedPermissions = entries
      .filter((entry) => entry['tools:node'] === 'remove')
      .map((entry) => entry['android:name']);
    expect(difference(requestedPermissions, removedPermissions).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  it('disables backup', () => {
    expect(applicationAttributes['android:allowBackup']).toBe('false');
  });

  it('leaves files and databases out of device transfer', () => {
    const resourcePath = applicationAttributes['android:dataExtractionRules'].slice(1);
    const [transferRules] = searchLibraryFiles(
      `android/src/main/res/${resourcePath}.xml`,
      /<device-transfer>(.*)<\/device-transfer>/gs,
    );
    expect(transferRules.match(/(?<=<include domain=")\w+/g)).toEqual(['sharedpref']);
  });
});

describe('Info.plist', () => {
  it('has exactly the permission texts in use', () => {
    const permissionTexts = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(permissionTexts)).toEqual({
      NSMicrophoneUsageDescription: expect.stringContaining('Saybill'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('Saybill'),
      NSSpeechRecognitionUsageDescription: expect.stringContaining('Saybill'),
      // A build phase of expo-dev-launcher removes this text from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('excludes AsyncStorage from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('does not expose the documents directory to the Files app', () => {
    expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });

  it('requires HTTPS outside the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('iOS project', () => {
  it('has no entitlement, such as iCloud or push notifications', () => {
    expect(entitlements).toEqual({});
  });

  it('links the module that excludes the database and the logo from backups', () => {
    const { modules } = runJsonCommand('expo-modules-autolinking resolve --platform apple --json');
    expect(modules.flatMap((module) => module.swiftModuleNames)).toContain('BackupExclusion');
  });
});

describe('iOS privacy manifest', () => {
  const { privacyManifests } = config.ios;

  it('declares no tracking', () => {
    const trackingFlags = privacyManifests.NSPrivacyCollectedDataTypes.map(
      (dataType) => dataType.NSPrivacyCollectedDataTypeTracking,
    );
    expect(union(trackingFlags, [privacyManifests.NSPrivacyTracking])).toEqual([false]);
  });

  it('declares every API reason that a library declares', () => {
    const declaredReasons = privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
      (apiType) => apiType.NSPrivacyAccessedAPITypeReasons,
    );
    const libraryReasons = ['ios', 'React/Resources', 'ReactCommon/react/timing'].flatMap(
      (directory) =>
        searchLibraryFiles(`${directory}/PrivacyInfo.xcprivacy`, /<string>(\w{4}\.\d)</g),
    );
    expect(new Set(declaredReasons)).toEqual(new Set(libraryReasons));
  });
});

describe('API_BASE_URL', () => {
  it('is embedded in the app config', () => {
    expect(config.extra.apiBaseUrl).toBe('https://sync.example.com');
  });

  it('fails the build unless it is an HTTPS URL', () => {
    expect(() =>
      runJsonCommand('expo config --json', { API_BASE_URL: 'http://sync.example.com' }),
    ).toThrow('API_BASE_URL must be an https:// URL');
  });
});
