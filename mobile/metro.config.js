const { getDefaultConfig } = require('expo/metro-config');
const { expo } = require('./app.json');
const { buildPdfViewer } = require('./pdfViewer/build');

// Every way of bundling the app loads this file, native release builds included.
buildPdfViewer();

const config = getDefaultConfig(__dirname);

// Evaluates each module on first use instead of at launch, which shortens start-up on slow phones.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// An export puts public/ below the base URL, but Expo's development server serves it at the root.
config.server.enhanceMiddleware = (middleware) => (request, response, next) => {
  request.url = request.url.replace(`${expo.experiments.baseUrl}/generated/`, '/generated/');
  return middleware(request, response, next);
};

module.exports = config;
