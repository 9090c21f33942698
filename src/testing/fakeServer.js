import { zipObject } from 'lodash';

class Failure {
  constructor(fields) {
    Object.assign(this, fields);
  }
}

export const errorResponse = (status, code, details = []) =>
  new Failure({ status, data: { error: { code, message: code, details } } });

/** The request reaches the route's handler, but no response arrives. */
export const timeoutResponse = () => new Failure({ axiosCode: 'ECONNABORTED' });

/** Returns the path parameters if `route` ("POST /orders/:id/void") matches, and otherwise null. */
function matchRoute(route, { method, path }) {
  const match = new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`).exec(`${method} ${path}`);
  const names = route.match(/:\w+/g)?.map(name => name.slice(1));
  return match && zipObject(names, match.slice(1));
}

function toAxiosError({ status, data, axiosCode }, config) {
  return Object.assign(new Error('Request failed'), {
    isAxiosError: true,
    code: axiosCode,
    config,
    response: status && { status, data, headers: {}, config },
  });
}

/**
 * Stands in for the network below the real API client. A response is a body, an `errorResponse`,
 * a `timeoutResponse`, or a function of `{body, params, query, token}` that returns one of those.
 */
export function createFakeServer(responses) {
  const routes = Object.entries(responses).reverse();
  const requests = [];
  const sockets = [];

  function getResponse(request) {
    const [route, response] = routes.find(([pattern]) => matchRoute(pattern, request)) ?? [];
    if (!route) {
      return errorResponse(404, 'not_found');
    }
    const params = matchRoute(route, request);
    return typeof response === 'function' ? response({ ...request, params }) : response;
  }

  return {
    sockets,

    async httpAdapter(config) {
      const request = {
        method: config.method.toUpperCase(),
        path: config.url,
        query: config.params ?? {},
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
        token: config.headers.Authorization?.replace('Bearer ', ''),
      };
      requests.push(request);
      const response = await getResponse(request);
      if (response instanceof Failure) {
        throw toAxiosError(response, config);
      }
      return { status: 200, data: JSON.stringify(response), headers: {}, config };
    },

    openSocket(url) {
      const socket = { url, send: jest.fn(), close: jest.fn() };
      sockets.push(socket);
      return socket;
    },

    /** Sets a route's response from now on. */
    respond(route, response) {
      routes.unshift([route, response]);
    },

    getRequests: route => requests.filter(request => matchRoute(route, request)),

    sendLiveMessage: message => sockets.at(-1).onmessage({ data: JSON.stringify(message) }),
  };
}
