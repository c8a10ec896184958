module.exports = (api) => {
  const isRelease = api.env('production');
  // Paper's plugin leaves out the components that we do not use.
  return { presets: ['babel-preset-expo'], plugins: isRelease ? ['react-native-paper/babel'] : [] };
};
