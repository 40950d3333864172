const { name, slug, version, scheme, orientation, userInterfaceStyle, ios, android } =
  require('../app.json').expo;

// The dev server needs the app's identity only. Plugins and icons are part of the native build.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
