// Checks the native projects that `expo prebuild` generated in android/ and ios/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';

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

const privacyManifest = readFiles('ios', /PrivacyInfo\.xcprivacy$/);
assert.match(privacyManifest, /NSPrivacyTracking<\/key>\s*<false\/>/);
assert.doesNotMatch(
  readFiles('node_modules', /PrivacyInfo\.xcprivacy$/),
  /NSPrivacyTracking<\/key>\s*<true\/>/,
);
assert.doesNotMatch(readFiles('ios', /Info\.plist$/), /UsageDescription/);
assert.match(readFiles('ios', /Expo\.plist$/), /EXUpdatesEnabled<\/key>\s*<false\/>/);
assert.match(readFiles('ios', /project\.pbxproj$/), /TARGETED_DEVICE_FAMILY = "1,2"/);

console.log('Release manifests: only VIBRATE; no backup, updates, tracking or usage strings.');
