module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The compiler must see the original source, so it runs first.
    'babel-plugin-react-compiler',
    // zod uses `export * as`, which the React Native preset does not transform for Metro.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
