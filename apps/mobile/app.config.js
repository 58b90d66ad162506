// Extends app.json. A build with APP_VARIANT=development has its own app id, and so its own data.
const isDevelopment = process.env.APP_VARIANT === 'development';
const appIdSuffix = isDevelopment ? '.dev' : '';

module.exports = ({ config }) => ({
  ...config,
  name: isDevelopment ? `${config.name} Dev` : config.name,
  ios: { ...config.ios, bundleIdentifier: config.ios.bundleIdentifier + appIdSuffix },
  android: { ...config.android, package: config.android.package + appIdSuffix },
  plugins: [
    './plugins/without-unused-capabilities',
    './plugins/with-widgets',
    // Metro's QR code uses the generated scheme, which must not open the store build.
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ...config.plugins,
  ],
});
