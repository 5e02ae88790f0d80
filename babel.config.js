module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Paper's plugin keeps its unused components out of the bundle.
    plugins: ['react-native-paper/babel'],
  };
};
