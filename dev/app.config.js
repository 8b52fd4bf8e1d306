const { getConfig } = require("expo/config");
const path = require("node:path");

const rootDirectory = path.dirname(__dirname);
const { name, slug, scheme, version, orientation, userInterfaceStyle, backgroundColor } = getConfig(
  rootDirectory,
  {
    skipPlugins: true,
  },
).exp;

// Native settings are left out: a development build is compiled from the root project and loads this one's bundle.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
};
