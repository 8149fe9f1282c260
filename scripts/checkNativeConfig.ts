import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XML, type AndroidConfig } from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';
import { dependencies } from '../package.json';

// Fails unless `expo prebuild` declares exactly the permissions, links and file types that the app uses.

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

/** expo-dev-client adds the local network text, and removes it from a release build. */
const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

async function readManifest(filePath: string): Promise<Manifest> {
  const document = await XML.readXMLAsync({ path: filePath });
  return document.manifest as unknown as Manifest;
}

/** Gradle merges the libraries' manifests into the app's, so their permissions count too. */
async function listMergedPermissions(appManifest: Manifest): Promise<string[]> {
  const libraryManifestPaths = Object.keys(dependencies)
    .map((name) => path.join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = [appManifest, ...(await Promise.all(libraryManifestPaths.map(readManifest)))];
  const permissions = manifests
    .flatMap((manifest) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);
  const names = new Set(permissions.map((permission) => permission['android:name']));
  permissions
    .filter((permission) => permission['tools:node'] === 'remove')
    .forEach((permission) => names.delete(permission['android:name']));
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

async function checkAndroid(projectDirectory: string): Promise<void> {
  const manifest = await readManifest(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  assert.deepEqual(await listMergedPermissions(manifest), EXPECTED_PERMISSIONS);

  const intentData = (manifest.application?.[0].activity?.[0]['intent-filter'] ?? [])
    .flatMap((filter) => filter.data ?? [])
    .map(({ $ }) => `${$['android:scheme'] ?? ''} ${$['android:mimeType'] ?? ''}`.trim());
  for (const expectedData of [
    'terraquill',
    'content application/zip',
    'content application/octet-stream',
  ]) {
    assert(intentData.includes(expectedData), `No intent filter matches "${expectedData}"`);
  }
}

function checkIos(projectDirectory: string): void {
  const info = parsePlist(
    readFileSync(path.join(projectDirectory, 'ios/Terraquill/Info.plist'), 'utf8'),
  ) as {
    CFBundleURLTypes: { CFBundleURLSchemes: string[] }[];
    CFBundleDocumentTypes: { LSItemContentTypes: string[] }[];
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: boolean };
  };
  const usageDescriptions = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageDescriptions.sort(), EXPECTED_USAGE_DESCRIPTIONS);
  assert(
    info.CFBundleURLTypes.some(({ CFBundleURLSchemes }) =>
      CFBundleURLSchemes.includes('terraquill'),
    ),
  );
  assert.deepEqual(info.CFBundleDocumentTypes[0].LSItemContentTypes, [
    'app.terraquill.game-save',
    'public.zip-archive',
  ]);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
}

async function checkNativeConfig(): Promise<void> {
  // A copy keeps the developer's own android/ and ios/ directories untouched.
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'terraquill-prebuild-'));
  try {
    for (const name of ['app.json', 'package.json', 'assets']) {
      cpSync(name, path.join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    execFileSync('expo', ['prebuild', projectDirectory, '--no-install'], { stdio: 'inherit' });
    await checkAndroid(projectDirectory);
    checkIos(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
  console.log('The native projects declare the expected permissions, links and file types');
}

void checkNativeConfig();
