const { once } = require('node:events');
const http = require('node:http');

// Three requests in ten get one of the faults.
const OUTCOMES = ['drop_request', 'drop_response', 'server_error', ...Array(7).fill('forward')];

function forwardRequest(request, targetUrl, onResponse) {
  const { method, headers } = request;
  const forwardedRequest = http.request(targetUrl + request.url, { method, headers }, onResponse);
  forwardedRequest.on('error', () => request.socket.destroy());
  request.pipe(forwardedRequest);
}

/**
 * Starts a proxy to `targetUrl` that disturbs `POST /orders` as `random` decides. `faultCounts`
 * counts each outcome. A response is dropped only after the server has committed the request.
 */
async function startFaultyProxy(targetUrl, random) {
  const faultCounts = Object.fromEntries(OUTCOMES.map(outcome => [outcome, 0]));

  const server = http.createServer((request, response) => {
    const isSale = request.method === 'POST' && request.url === '/orders';
    const outcome = isSale ? random.pickItem(OUTCOMES) : 'forward';
    faultCounts[outcome] += 1;
    if (outcome === 'drop_request') {
      request.socket.destroy();
    } else if (outcome === 'server_error') {
      response.writeHead(random.pickItem([500, 502, 503])).end();
    } else {
      forwardRequest(request, targetUrl, serverResponse => {
        if (outcome === 'drop_response') {
          serverResponse.resume();
          request.socket.destroy();
        } else {
          serverResponse.pipe(
            response.writeHead(serverResponse.statusCode, serverResponse.headers),
          );
        }
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    faultCounts,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = { startFaultyProxy };
