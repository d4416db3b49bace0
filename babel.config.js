module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Bundles only the Paper components that are imported.
    production: { plugins: ["react-native-paper/babel"] },
    // Jest would otherwise compile for an older engine than the phone's, which is slower.
    test: { presets: [["babel-preset-expo", { unstable_transformProfile: "hermes-stable" }]] },
  },
};
