const { expo: sharedConfig } = require("../app.json");
const { version } = require("../package.json");

// Icons, permissions, plugins and the build's settings apply only to a native build.
module.exports = {
  ...sharedConfig,
  version,
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single" },
};
