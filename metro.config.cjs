const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// With inlineRequires, a named import evaluates its module on first use. A module whose side effect is needed at
// launch must be imported as a namespace or without names, as createDeviceServices.js imports the widgets.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
