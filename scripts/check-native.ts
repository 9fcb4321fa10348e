// All that can be checked of the phone builds without Xcode or the Android SDK. Git ignores all that it writes.
import assert from 'node:assert/strict';
import { cpSync, globSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { addressWith, every } from '@waste/core/reminders/test/addresses';
import { translators } from '@waste/core/texts/translate';
import { widgetView } from '@waste/core/widget/plan';
import { root, run } from './shell.ts';

const WORK = join('dist', 'native');
const work = join(root, WORK);
const app = join(root, 'app');

function read(pattern: string): string {
  const [file] = globSync(pattern, { cwd: work });
  assert(file, `${pattern} was not generated.`);
  return readFileSync(join(work, file), 'utf8');
}

function expectIn(pattern: string, ...parts: string[]): void {
  for (const part of parts) assert(read(pattern).includes(part), `${pattern} lacks ${part}`);
}

const allMatches = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map((match) => match[1] ?? '').sort();

/** Prebuild writes into its project, so it gets a copy. */
function prebuild(): void {
  rmSync(work, { recursive: true, force: true });
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(join(app, name), join(work, name), { recursive: true });
  run('expo', ['prebuild', '--no-install'], { folder: WORK, env: { CI: '1' } });
}

function checkIos(): void {
  const plist = 'ios/Abfallkalender/Info.plist';
  const [group = 'an app group'] = allMatches(
    read(plist),
    /ExpoWidgetsAppGroupIdentifier<\/key>\s*<string>(group\.[^<]+)/g,
  );
  for (const target of ['Abfallkalender', 'ExpoWidgetsTarget']) {
    expectIn(`ios/${target}/*.entitlements`, group);
    assert.deepEqual(allMatches(read(`ios/${target}/*.entitlements`), /<key>(.+)<\/key>/g), [
      'com.apple.security.application-groups',
    ]);
  }
  expectIn(
    'ios/*.xcodeproj/project.pbxproj',
    'com.apple.product-type.app-extension',
    'NextCollection.swift',
    'PrivacyInfo.xcprivacy',
  );
  expectIn(
    'ios/ExpoWidgetsTarget/NextCollection.swift',
    '.systemSmall',
    '.systemMedium',
    '.accessoryRectangular',
  );
  expectIn(plist, 'BGTaskSchedulerPermittedIdentifiers', 'com.apple.ical.ics', 'com.adobe.pdf');
  assert.deepEqual(allMatches(read(plist), /<key>NS(\w+)UsageDescription/g), ['Camera', 'PhotoLibrary']);
}

function checkAndroid(): void {
  const manifest = 'android/app/src/main/AndroidManifest.xml';
  expectIn(manifest, '.widget.NextCollection', 'APPWIDGET_UPDATE', 'text/calendar', 'application/pdf');
  expectIn('android/app/src/main/res/xml/widgetprovider_nextcollection.xml', 'updatePeriodMillis="1800000"');

  // Gradle merges in the libraries' manifests. Those of Maven dependencies cannot be read here.
  const libraries = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml', { cwd: root });
  const merged = [read(manifest), ...libraries.map((file) => readFileSync(join(root, file), 'utf8'))].join();
  const removed = allMatches(merged, /<uses-permission\s+android:name="([^"]+)" tools:node="remove"/g);
  const asked = new Set(allMatches(merged, /<uses-permission\s+android:name="([^"]+)"/g));
  assert.deepEqual(
    [...asked]
      .filter((name) => !removed.includes(name))
      .map((name) => name.replace('android.permission.', '')),
    [
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ],
  );
}

/** Builds the widget extension's scripts as Xcode would, and draws each size with them in an empty context. */
function checkIosWidgetScript(): void {
  const scripts = join(
    dirname(createRequire(join(app, 'index.ts')).resolve('expo-widgets/package.json')),
    'scripts',
  );
  const layouts = join(work, 'ios', 'ExpoWidgetsTarget', 'ExpoWidgetsLayoutRegistry.config.json');
  run('node', [join(scripts, 'build-bundle.mjs'), app, 'ios', join(work, 'widget.js')]);
  run('node', [join(scripts, 'build-layout-registry.mjs'), app, 'ios', join(work, 'layouts.json'), layouts]);

  const { layout, initialProps } = JSON.parse(read('layouts.json')).widgets.NextCollection;
  const extension = createContext({});
  runInContext(`${read('widget.js')}\n;__expoWidgetLayout = (${layout});`, extension);
  const view = widgetView(addressWith({ Papier: every(7, '2027-01-12', 4) }), '2027-01-11', translators.de);
  for (const widgetFamily of ['systemSmall', 'systemMedium', 'accessoryRectangular', 'accessoryInline']) {
    const draw = (props: object): string =>
      JSON.stringify(extension.__expoWidgetRender(props, { widgetFamily }));
    assert.match(draw(view), /Morgen.*Papier/);
    assert.match(draw(initialProps), /Adresse hinzufügen/);
  }
}

prebuild();
checkIos();
checkAndroid();
checkIosWidgetScript();
run(
  'expo',
  ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', join(app, '.expo', 'native')],
  { folder: 'app' },
);
rmSync(work, { recursive: true });
console.log('Both phone projects and their bundles are in order.');
