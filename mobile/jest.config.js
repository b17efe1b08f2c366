const ESM_PACKAGES = [
  '(@|jest-)?react-native',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
];

/** These open every route, or depend on the keyboard, gestures, the fold or a native picker. */
const ANDROID_SCREEN_TESTS = '{routes,launch,shell,foldable,playForm,table}';

function createPlatformProject(platform, screenTests) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      `<rootDir>/tests/screens/${screenTests}.test.jsx`,
      '<rootDir>/tests/services/*.test.{js,jsx}',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeMocks.js'],
    transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`, '/plugin/'],
    moduleNameMapper: {
      // The compiled Swipeable lacks the worklet transform and logs an error on each render.
      '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
    },
  };
}

module.exports = {
  // The first screen test of a file also compiles the routes.
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [
    { displayName: 'logic', testMatch: ['<rootDir>/{src,dev,tests/releases}/**/*.test.js'] },
    createPlatformProject('ios', '*'),
    createPlatformProject('android', process.env.ANDROID_SCREEN_TESTS ?? ANDROID_SCREEN_TESTS),
  ],
};
