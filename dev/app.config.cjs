const { name, slug, scheme, orientation, userInterfaceStyle } = require('../app.json').expo;

// The development client is built from the root project. This project only serves the dev entry.
module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  experiments: { reactCompiler: true },
};
