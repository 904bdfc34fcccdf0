module.exports = (api) => ({
  // Tests run no animations, so they skip the slow pass that compiles worklets.
  presets: [['babel-preset-expo', api.env('test') ? { worklets: false, reanimated: false } : {}]],
  // Loads only the parts of Paper that are used.
  plugins: ['react-native-paper/babel'],
});
