const ESM_PACKAGES = [
  '(@|jest-)?react-native',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
];

/** Screens and device adapters run once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{screens,services}/**/*.test.{js,jsx}'],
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
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
