const {once} = require('node:events');
const http = require('node:http');
const path = require('node:path');
const esbuild = require('esbuild');

const HOST = '127.0.0.1';

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.map': 'application/json',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

const BUILD_OPTIONS = {
  absWorkingDir: __dirname,
  entryPoints: ['panel/index.html', 'panel/index.js', 'phone/index.html', 'phone/index.js'],
  outdir: '.',
  write: false,
  allowOverwrite: true,
  bundle: true,
  sourcemap: true,
  publicPath: '/',
  alias: {'react-native': 'react-native-web'},
  resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
  loader: {'.js': 'jsx', '.html': 'copy', '.png': 'file', '.ttf': 'file'},
  jsx: 'automatic',
  define: {__DEV__: 'true', global: 'globalThis'},
  banner: {js: 'globalThis.process ??= {env: {}};'},
};

/** Returns the output files by URL path. */
const buildFiles = async context => {
  const {outputFiles} = await context.rebuild();
  const toUrlPath = file => `/${path.relative(__dirname, file.path).replaceAll(path.sep, '/')}`;
  return new Map(outputFiles.map(file => [toUrlPath(file), file.contents]));
};

/** Serves the preview from memory on loopback. `port` 0 selects a free port. */
const startServer = async ({port, rebuildsOnLoad}) => {
  const context = await esbuild.context(BUILD_OPTIONS);
  let files = await buildFiles(context);

  const sendFile = async (request, response) => {
    const [urlPath] = request.url.split('?');
    if (urlPath === '/' && rebuildsOnLoad) {
      files = await buildFiles(context);
    }
    const filePath = urlPath === '/' ? '/panel/index.html' : urlPath;
    if (files.has(filePath)) {
      response.writeHead(200, {'Content-Type': CONTENT_TYPES[path.extname(filePath)]});
      response.end(files.get(filePath));
    } else {
      response.writeHead(404).end();
    }
  };

  const server = http.createServer((request, response) =>
    sendFile(request, response).catch(error =>
      response.writeHead(500, {'Content-Type': 'text/plain; charset=utf-8'}).end(error.message),
    ),
  );
  await once(server.listen(port, HOST), 'listening');

  return {
    url: `http://${HOST}:${server.address().port}`,
    stop: async () => {
      server.close();
      server.closeAllConnections();
      await context.dispose();
    },
  };
};

module.exports = {startServer};
