const androidPreset = require('jest-expo/android/jest-preset');

// A fixed zone with daylight saving keeps time assertions identical on every machine.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  // The first screen test of a file transforms React Native, which takes minutes on a slow machine.
  testTimeout: 400_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    },
    {
      displayName: 'screens',
      preset: 'jest-expo/android',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['<rootDir>/test/support/screen-setup.ts'],
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      // As in Metro, the sheet's source goes through Babel, which compiles its worklets.
      moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
      transformIgnorePatterns: androidPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('|expo|', '|expo|@gorhom|'),
      ),
    },
  ],
};
