const { expo } = require('../app.json');
const { version } = require('../package.json');

// The other settings in app.json apply only to a native build.
const { name, slug, scheme, platforms, orientation, userInterfaceStyle } = expo;

module.exports = { name, slug, scheme, version, platforms, orientation, userInterfaceStyle };
