function createProject(platform, testMatch) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    roots: ['js', 'dev'],
    testMatch,
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.js$`],
    setupFiles: ['@shopify/flash-list/jestSetup', 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./dev/testing/setupJest.js'],
    transform: {'\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js')},
    transformIgnorePatterns: ['node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|uuid))'],
  };
}

// Every test runs as iOS. The tests of screens, which include Screen.test.js, run again as Android.
// A file named *.ios.test.js or *.android.test.js runs as that platform only.
module.exports = {
  projects: [
    createProject('ios', ['**/__tests__/**/*.test.js']),
    createProject('android', ['**/__tests__/**/*Screen.test.js', '**/__tests__/**/*.android.test.js']),
  ],
  testTimeout: 60000,
};
