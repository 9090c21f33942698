const { once } = require('node:events');
const fs = require('node:fs/promises');
const http = require('node:http');
const path = require('node:path');
const { BUILD_DIRECTORY, PROJECT_DIRECTORY, REACT_NATIVE_CLI } = require('./paths');
const { runCommand } = require('./processes');

const BUNDLE_FILE = path.join(BUILD_DIRECTORY, 'preview.bundle.js');
const ASSET_PATTERN = /^\/assets\/(.+\.(?:ttf|png|jpg))$/;

async function buildPreviewBundle() {
  await fs.mkdir(BUILD_DIRECTORY, { recursive: true });
  await runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    '--config=dev/metro.config.js',
    '--platform=web',
    '--dev=false',
    '--minify=false',
    '--entry-file=dev/index.js',
    `--bundle-output=${BUNDLE_FILE}`,
  ]);
}

/** Maps the three kinds of path that dev/index.html requests from Metro to files. */
function resolveFile(pathname) {
  if (pathname === '/dev/index.html') {
    return { file: path.join(PROJECT_DIRECTORY, pathname), type: 'text/html' };
  }
  if (pathname === '/dev/index.bundle') {
    return { file: BUNDLE_FILE, type: 'text/javascript; charset=utf-8' };
  }
  const assetPath = pathname.match(ASSET_PATTERN)?.[1];
  return (
    assetPath && { file: path.join(PROJECT_DIRECTORY, assetPath), type: 'application/octet-stream' }
  );
}

async function handleRequest(request, response) {
  const resource = resolveFile(new URL(request.url, 'http://127.0.0.1').pathname);
  const body = resource && (await fs.readFile(resource.file).catch(() => null));
  if (body) {
    response.writeHead(200, { 'Content-Type': resource.type }).end(body);
  } else {
    response.writeHead(404).end();
  }
}

/** Serves the result of buildPreviewBundle on a free port. */
async function startStaticPreview() {
  const server = http.createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => once(server.close(), 'close'),
  };
}

module.exports = { buildPreviewBundle, startStaticPreview };
