const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  globalIgnores(['server/', 'services/api/generated/', '**/dist/', '**/dist-web/', '**/.expo/']),
  expoConfig,
]);
