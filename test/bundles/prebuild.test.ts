import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runExpo } from '../../dev/expo';
import { run } from '../images/tools';

/** A copy, so that a developer's own `ios` and `android` folders are left alone. */
const project = mkdtempSync(join(tmpdir(), 'prebuild-'));

beforeAll(async () => {
  for (const path of ['package.json', 'app.config.ts', 'assets', 'modules'])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], { cwd: project });
});
afterAll(() => rmSync(project, { recursive: true }));

function generated(folder, ending) {
  const path = readdirSync(join(project, folder), { recursive: true }).find((each) => each.endsWith(ending));
  return readFileSync(join(project, folder, path), 'utf8').replace(/>\s+</g, '><');
}

const linked = (command, platform) =>
  JSON.parse(run('npx', ['expo-modules-autolinking', command, '--platform', platform, '--json']));

test('Android is right to left, with no backup and no cleartext', () => {
  const manifest = generated('android/app/src/main', 'AndroidManifest.xml');
  for (const setting of ['allowBackup="false"', 'supportsRtl="true"', 'usesCleartextTraffic="false"'])
    expect(manifest).toContain(setting);
  expect(generated('android/app/src/main/res/values', 'strings.xml')).toMatch(
    /"app_name">فاحص الأنظمة<.*forcesRTL"[^>]*>true</,
  );
});

test('Android asks, over all its libraries, only for what downloading needs', () => {
  const libraries = [
    ...linked('resolve', 'android').modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(linked('react-native-config', 'android').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  const manifests = run('find', [
    join(project, 'android/app'),
    ...libraries,
    '-path',
    '*/src/main/AndroidManifest.xml',
    '-exec',
    'cat',
    '{}',
    '+',
  ]);
  const permissions = [...manifests.matchAll(/<uses-permission[^>]*permission\.(\w+)[^>]*>/g)];
  const removed = permissions.filter(([tag]) => tag.includes('"remove"')).map(([, name]) => name);
  expect(new Set(permissions.map(([, name]) => name).filter((name) => !removed.includes(name)))).toEqual(
    new Set([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'POST_NOTIFICATIONS',
      'WAKE_LOCK',
    ]),
  );
});

test('iOS is Arabic and right to left on phones and tablets, HTTPS only, and asks for nothing', () => {
  const plist = generated('ios', '/Info.plist');
  for (const [key, value] of Object.entries({
    CFBundleDisplayName: '<string>فاحص الأنظمة',
    CFBundleDevelopmentRegion: '<string>ar',
    ExpoLocalization_forcesRTL: '<true/>',
    NSAllowsArbitraryLoads: '<false/>',
    NSAllowsLocalNetworking: '<false/>',
  })) {
    expect(plist).toContain(`<key>${key}</key>${value}`);
  }
  expect(plist).not.toMatch(/UsageDescription|UIBackgroundModes|NSExceptionDomains/);
  expect(generated('ios', 'project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  expect(generated('ios', 'PrivacyInfo.xcprivacy')).toMatch(
    /E174\.1.*85F4\.1.*C617\.1.*3B52\.1.*<key>NSPrivacyTracking<\/key><false\/>/,
  );
});

test.each(['apple', 'android'])('%s links the module, and nothing that calls home', (platform) => {
  const { modules } = linked('resolve', platform);
  expect(JSON.stringify(modules.find(({ packageName }) => packageName === 'image-io'))).toMatch(
    /ImageIoModule.*ImageFetcherModule/,
  );
  expect(modules.map(({ packageName }) => packageName).join()).not.toMatch(
    /updates|insights|eas-client|notifications|observe|metrics|dev-launcher/,
  );
});
