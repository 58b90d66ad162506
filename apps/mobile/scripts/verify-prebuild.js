// Generates both native projects in a temporary directory and checks what they declare. It needs
// neither Xcode nor the Android SDK, and so cannot read the manifests of Maven dependencies.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { AndroidConfig } = require('expo/config-plugins');

const { expo: appConfig } = require('../app.json');

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const APP_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = [
  'package.json',
  'app.json',
  'app.config.js',
  'assets/images',
  'modules',
  'plugins',
];
const IOS_APP_TARGET = appConfig.name;
const IOS_WIDGET_TARGET = 'ExpoWidgetsTarget';
const WIDGET_NAMES = ['QuickCheckIn', 'DaysLeft'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // The offline checks.
  'android.permission.INTERNET', // The mentor and crash reports.
  'android.permission.POST_NOTIFICATIONS', // Reminders.
  'android.permission.RECEIVE_BOOT_COMPLETED', // Reminders after a restart.
  'android.permission.VIBRATE', // Haptics.
  'com.android.vending.BILLING', // Purchases.
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'firsthand-prebuild-'));

function runCli(cliModule, args) {
  return execFileSync(process.execPath, [require.resolve(cliModule), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, APP_VARIANT: '', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}

function runAutolinking(command, platform) {
  return JSON.parse(runCli('expo/bin/autolinking', [command, '--platform', platform, '--json']));
}

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listPlistKeys(plistText) {
  return [...plistText.matchAll(/<key>(.*?)<\/key>/g)].map((match) => match[1]);
}

function generateProjects() {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(APP_DIRECTORY, '../../node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runCli('expo/bin/cli', ['prebuild', '--no-install', '--platform', 'all']);
}

function verifyBillingModule(platform, linkedModules) {
  const billingModule = linkedModules.find(({ packageName }) => packageName === 'store-billing');
  assert.match(
    JSON.stringify(billingModule ?? null),
    /StoreBillingModule/,
    `store-billing is not autolinked on ${platform}`,
  );
}

function verifyIosWidgets() {
  assert.ok(
    readProjectFile(`ios/${IOS_APP_TARGET}.xcodeproj/project.pbxproj`).includes(
      `${IOS_WIDGET_TARGET}.appex`,
    ),
    `The Xcode project has no ${IOS_WIDGET_TARGET} extension`,
  );
  const widgetBundle = readProjectFile(`ios/${IOS_WIDGET_TARGET}/index.swift`);
  for (const widgetName of WIDGET_NAMES) {
    assert.ok(widgetBundle.includes(`${widgetName}()`), `The WidgetBundle omits ${widgetName}`);
  }
}

function verifyIosEntitlements() {
  const appGroup = `group.${appConfig.ios.bundleIdentifier}`;
  for (const target of [IOS_APP_TARGET, IOS_WIDGET_TARGET]) {
    const entitlements = readProjectFile(`ios/${target}/${target}.entitlements`);
    assert.deepEqual(listPlistKeys(entitlements), ['com.apple.security.application-groups']);
    assert.ok(
      entitlements.includes(`<string>${appGroup}</string>`),
      `${target} is not in ${appGroup}`,
    );
  }
}

function verifyIosDeclarations() {
  const infoPlist = readProjectFile(`ios/${IOS_APP_TARGET}/Info.plist`);
  const capabilityKeys = listPlistKeys(infoPlist).filter((key) =>
    /UsageDescription|UIBackgroundModes|LiveActivities|UIFileSharingEnabled/.test(key),
  );
  // expo-dev-client adds this key, and a build phase that strips it from release builds.
  assert.deepEqual(capabilityKeys, ['NSLocalNetworkUsageDescription']);
  assert.match(infoPlist, /<key>ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/);
  assert.match(
    readProjectFile(`ios/${IOS_APP_TARGET}/PrivacyInfo.xcprivacy`),
    /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
  );
}

function verifyAndroidWidgets(application) {
  const receiverNames = (application.receiver ?? []).map((receiver) => receiver.$['android:name']);
  for (const widgetName of WIDGET_NAMES) {
    assert.ok(receiverNames.includes(`.widget.${widgetName}`), `${widgetName} has no receiver`);
    assert.match(
      readProjectFile(
        `android/app/src/main/res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`,
      ),
      /updatePeriodMillis="1800000"/,
    );
  }
}

/** Without backup rules, Auto Backup includes all of filesDir, where expo-sqlite stores databases. */
function verifyAndroidBackup(application) {
  const backupAttributes = Object.entries(application.$).filter(([name]) =>
    /backup|dataExtractionRules/i.test(name),
  );
  assert.deepEqual(backupAttributes, [['android:allowBackup', 'true']]);
}

function listAndroidLibraryManifestPaths(expoModules) {
  const { dependencies } = runAutolinking('react-native-config', 'android');
  const libraryProjects = [
    ...expoModules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return libraryProjects
    .flatMap(({ sourceDir }) => [
      path.join(sourceDir, 'src/main/AndroidManifest.xml'),
      path.join(sourceDir, 'src/main/AndroidManifestNew.xml'),
    ])
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Merges as Gradle does: every manifest's permissions, less those marked `tools:node="remove"`. */
function verifyAndroidPermissions(manifests) {
  const declarations = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => ({ name: $['android:name'], isRemoved: $['tools:node'] === 'remove' }));
  const permissions = new Set(declarations.map(({ name }) => name));
  for (const { name, isRemoved } of declarations) {
    if (isRemoved) permissions.delete(name);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function verifyIosProject() {
  verifyBillingModule('iOS', runAutolinking('resolve', 'apple').modules);
  verifyIosWidgets();
  verifyIosEntitlements();
  verifyIosDeclarations();
  console.log('ios: verified the billing module, widgets, entitlements and Info.plist');
}

async function verifyAndroidProject() {
  const expoModules = runAutolinking('resolve', 'android').modules;
  const appManifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const libraryManifests = await Promise.all(
    listAndroidLibraryManifestPaths(expoModules).map(readAndroidManifestAsync),
  );
  const application = getMainApplicationOrThrow(appManifest);

  verifyBillingModule('Android', expoModules);
  verifyAndroidWidgets(application);
  verifyAndroidBackup(application);
  verifyAndroidPermissions([appManifest, ...libraryManifests]);
  console.log(
    `android: verified the billing module, widgets, backup and permissions, with ${libraryManifests.length} library manifests`,
  );
}

async function verifyPrebuild() {
  try {
    generateProjects();
    verifyIosProject();
    await verifyAndroidProject();
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

verifyPrebuild();
