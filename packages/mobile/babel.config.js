module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Syntax that zod and hpke ship and React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    // Must stay last.
    'react-native-worklets/plugin',
  ],
};
