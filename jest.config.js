module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  // These packages ship ES modules or untranspiled sources.
  transformIgnorePatterns: [
    'node_modules/(?!(.*react-native.*|@react-navigation|@mapbox|pbf|@shopify|@gorhom|@sindresorhus|nanoid|flatbush|flatqueue|supercluster|kdbush|standard-navigation)/)',
  ],
};
