// The released app's configuration, plus the web platform for the browser preview.
const { name, slug, version, orientation, userInterfaceStyle } = require('../app.config');

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
  extra: {},
};
