const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// OpenPGP.js has a Node build and a WebCrypto build, and offers the second only under the "browser" condition.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'openpgp' ? { ...context, unstable_conditionNames: ['browser'] } : context,
    name,
    platform,
  );

module.exports = config;
