// Only a phone's UI thread needs a worklet's source text. Expo's preset passes no options to this plugin.
const WEB_WORKLETS_PRESET = { plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] };

module.exports = (api) => ({
  // Presets run last to first, and worklets must follow React Compiler.
  presets: api.caller((caller) => caller?.platform === 'web')
    ? [WEB_WORKLETS_PRESET, ['babel-preset-expo', { worklets: false, reanimated: false }]]
    : ['babel-preset-expo'],
  // Leaves Paper's unused components out of a release.
  env: { production: { plugins: ['react-native-paper/babel'] } },
});
