const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, scheme, version, orientation, userInterfaceStyle } = getConfig(
  path.join(__dirname, '../../frontend'),
  { skipPlugins: true },
).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
};
