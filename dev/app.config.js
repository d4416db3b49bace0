const path = require("node:path");

const { getConfig } = require("expo/config");

const { exp: releaseConfig } = getConfig(path.dirname(__dirname), { skipPlugins: true });
const { name, slug, scheme, version, orientation, userInterfaceStyle, backgroundColor } =
  releaseConfig;

// Icons, permissions and plugins apply only to a native build, so they are left out.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: [...releaseConfig.platforms, "web"],
  web: { bundler: "metro", output: "single" },
};
