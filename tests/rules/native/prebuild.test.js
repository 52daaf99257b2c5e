import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// Prebuild rewrites package.json and a developer's ios/ and android/, so it runs on a copy.
const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const npx = (...args) => execFileSync('npx', args, { cwd: project, env, encoding: 'utf8', stdio: 'pipe' });
const generated = (path) => readFileSync(join(project, path), 'utf8');

beforeAll(() => {
    for (const path of ['package.json', 'app.json', 'assets', 'locales/native', 'modules', 'plugins']) {
        cpSync(path, join(project, path), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
    npx('expo', 'prebuild', '--no-install');
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

test('Android cloud backup and device transfer are off', () => {
    const manifest = generated('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');

    const rules = generated('android/app/src/main/res/xml/data_extraction_rules.xml');
    for (const section of ['cloud-backup', 'device-transfer']) {
        const excluded = rules.split(section)[1];
        for (const domain of ['root', 'file', 'database']) expect(excluded).toContain(`<exclude domain="${domain}"`);
    }
});

test('Android has room for the archive, and opens links to codes', () => {
    expect(generated('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
    expect(generated('android/app/src/main/AndroidManifest.xml')).toContain('android:scheme="wastecode"');
});

test("Android has the reminders' icon, and its web view reports nothing", () => {
    const [, icon] = /smallIcon: '(\w+)'/.exec(readFileSync('services/reminders.js', 'utf8'));
    expect(generated(`android/app/src/main/res/drawable/${icon}.xml`)).toContain('<vector');
    expect(generated('android/app/src/main/AndroidManifest.xml')).toContain('MetricsOptOut" android:value="true"');
});

test("Android's own manifest keeps only the permissions in use", () => {
    const manifest = generated('android/app/src/main/AndroidManifest.xml');
    const kept = [...manifest.matchAll(/permission\.(\w+)"(?![^>]*tools:node="remove")/g)].map(([, name]) => name);
    expect(kept).toEqual(['INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});

test('iOS links the backup exclusion and Spotlight at launch', () => {
    const { modules } = JSON.parse(npx('expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'));
    const subscribers = modules.flatMap((module) => module.appDelegateSubscribers);
    expect(subscribers).toEqual(expect.arrayContaining(['BackupExclusion', 'SpotlightAppDelegateSubscriber']));
    expect(generated('ios/CodiciRifiuti/Info.plist')).not.toContain('RCTAsyncStorageExcludeFromBackup');
});

test('iOS asks for the camera and photos in both languages, and never for the microphone', () => {
    const strings = (language) => generated(`ios/CodiciRifiuti/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(strings('it')).toMatch(/NSCameraUsageDescription.*Per scattare/);
    expect(strings('en')).toMatch(/NSPhotoLibraryUsageDescription.*Choose site photos/);
    expect(generated('ios/CodiciRifiuti/Info.plist')).not.toContain('NSMicrophoneUsageDescription');
});

test('iOS adopts the scene life cycle, without which a build with the iOS 27 SDK stops at launch', () => {
    expect(generated('ios/CodiciRifiuti/Info.plist')).toContain('EXExpoAppSceneDelegate');
    expect(generated('ios/CodiciRifiuti/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

test("Gradle looks for Notifee's core only in the folder that holds it", () => {
    const exclusive = /exclusiveContent {\s+forRepository.*"\$rootDir(.+)".*\s+filter { includeGroup "app.notifee" }/;
    const [, folder] = exclusive.exec(generated('android/build.gradle'));
    expect(generated(`android${folder}/app/notifee/core/maven-metadata.xml`)).toContain('<artifactId>core');
});
