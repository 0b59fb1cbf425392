const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so a launch pays only for the screen that it shows.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Set by `npm run dev`. The web app expects the API and the hosted pages at its own origin.
if (process.env.DEV_SERVER_PORT) {
  const toServer = require('http-proxy-middleware').createProxyMiddleware({
    target: `http://127.0.0.1:${process.env.DEV_SERVER_PORT}`,
    pathFilter: (path) => /^\/(api|auth|docs|health|reader|simulator)(\/|$)/.test(path),
    // Under the pages' own `no-referrer`, a form posts with `Origin: null`, on which Expo's server throws.
    on: { proxyRes: ({ headers }) => (headers['referrer-policy'] = 'same-origin') },
  });
  config.server.enhanceMiddleware = (metro) => (request, response, next) =>
    toServer(request, response, () => metro(request, response, next));
}

module.exports = config;
