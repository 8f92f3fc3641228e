// Checks the native projects that `expo prebuild` generated in android/ and ios/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const RECEIVED_MIME_TYPES = [
  'application/json',
  'application/octet-stream',
  'text/csv',
  'text/comma-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];
const RECEIVED_UTIS = [
  'public.json',
  'public.comma-separated-values-text',
  'org.openxmlformats.spreadsheetml.sheet',
];

function readFiles(directory: string, pathPattern: RegExp): string {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((path) =>
    pathPattern.test(path.replaceAll(sep, '/')),
  );
  assert.notEqual(paths.length, 0, `No file in ${directory} matches ${pathPattern}`);
  return paths.map((path) => readFileSync(join(directory, path), 'utf8')).join('\n');
}

function listPermissions(manifest: string, isRemoved: boolean): (string | undefined)[] {
  const elements = manifest.match(/<uses-permission[^>]*>/g) ?? [];
  return elements
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .map((element) => /android:name="([^"]+)"/.exec(element)?.[1]);
}

/** Lists the strings of every array that `plist` has under `key`. */
function listPlistStrings(plist: string, key: string): string[] {
  const arrays = plist.match(new RegExp(`<key>${key}</key>\\s*<array>[^]*?</array>`, 'g')) ?? [];
  return [...arrays.join().matchAll(/<string>(.*?)<\/string>/g)].map(([, value]) => value);
}

const appManifest = readFiles('android/app/src', /^(main|release)\/AndroidManifest\.xml$/);
const libraryManifests = readFiles('node_modules', /android\/src\/(main|release)\/AndroidManifest\w*\.xml$/i);
const removedPermissions = listPermissions(appManifest, true);
const mergedPermissions = listPermissions(appManifest + libraryManifests, false).filter(
  (name) => !removedPermissions.includes(name),
);
assert.deepEqual([...new Set(mergedPermissions)], ['android.permission.VIBRATE']);
assert.match(appManifest, /android:allowBackup="false"/);
assert.match(appManifest, /"expo\.modules\.updates\.ENABLED" android:value="false"/);
assert.match(readFiles('android', /^gradle\.properties$/), /^AsyncStorage_db_size_in_MB=\d+$/m);

const intentFilters = appManifest.match(/<intent-filter[^]*?<\/intent-filter>/g) ?? [];
const viewFilter = intentFilters.find((filter) => filter.includes('android:scheme="content"')) ?? '';
for (const value of ['android.intent.action.VIEW', 'android.intent.category.DEFAULT', ...RECEIVED_MIME_TYPES])
  assert.ok(viewFilter.includes(`"${value}"`), `The intent filter for content:// lacks ${value}`);
assert.match(appManifest, /android:launchMode="singleTask"/);
assert.doesNotMatch(appManifest, /android:screenOrientation="portrait"/);

const privacyManifest = readFiles('ios', /PrivacyInfo\.xcprivacy$/);
assert.match(privacyManifest, /NSPrivacyTracking<\/key>\s*<false\/>/);
assert.doesNotMatch(
  readFiles('node_modules', /PrivacyInfo\.xcprivacy$/),
  /NSPrivacyTracking<\/key>\s*<true\/>/,
);
assert.match(readFiles('ios', /Expo\.plist$/), /EXUpdatesEnabled<\/key>\s*<false\/>/);
assert.match(readFiles('ios', /project\.pbxproj$/), /TARGETED_DEVICE_FAMILY = "1,2"/);

const infoPlist = readFiles('ios', /Info\.plist$/);
assert.doesNotMatch(infoPlist, /UsageDescription/);
for (const uti of RECEIVED_UTIS)
  assert.ok(
    listPlistStrings(infoPlist, 'LSItemContentTypes').includes(uti),
    `No document type has the UTI ${uti}`,
  );
assert.match(infoPlist, /LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/);
assert.deepEqual(listPlistStrings(infoPlist, 'UISupportedInterfaceOrientations'), [
  'UIInterfaceOrientationPortrait',
]);
assert.equal(listPlistStrings(infoPlist, 'UISupportedInterfaceOrientations~ipad').length, 4);

console.log(
  'Release manifests: only VIBRATE; no backup, updates, tracking or usage strings; files open from other apps; tablets rotate.',
);
