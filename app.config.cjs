const path = require('node:path');

const NAVY = '#1E3E5F';
const APP_ID = 'com.leasemoor.app';
const linkHost = process.env.EXPO_PUBLIC_APP_URL && new URL(process.env.EXPO_PUBLIC_APP_URL).host;

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  // dev/ reuses this file from its own folder.
  const asset = (name) => path.relative(projectRoot, path.join(__dirname, 'assets', name));
  return {
    name: 'Leasemoor',
    slug: 'leasemoor',
    description: 'Write a lease, get it signed, collect the rent and run the tenancy.',
    scheme: 'leasemoor',
    version: '1.0.0',
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    icon: asset('icon.png'),
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    },
    android: {
      package: APP_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: { foregroundImage: asset('adaptive-icon.png'), backgroundColor: NAVY },
      intentFilters: linkHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: [{ scheme: 'https', host: linkHost }],
            },
          ]
        : [],
    },
    web: { output: 'single', favicon: asset('favicon.png'), themeColor: NAVY },
    extra: { eas: { projectId: process.env.EXPO_PROJECT_ID } },
    plugins: [
      'expo-router',
      'expo-secure-store',
      'expo-localization',
      'expo-web-browser',
      ['expo-splash-screen', { image: asset('splash.png'), imageWidth: 160, backgroundColor: NAVY }],
      ['expo-notifications', { color: NAVY }],
      [
        'expo-image-picker',
        {
          photosPermission:
            'Leasemoor uses your photos when you attach one to a request, message or payment.',
          cameraPermission: 'Leasemoor uses the camera when you photograph a repair, a check or a receipt.',
          microphonePermission: false,
        },
      ],
    ],
  };
};
