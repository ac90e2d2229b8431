import { AxiosError } from 'axios';

/** Returns a route handler that answers with the server's error body. */
export function createErrorHandler(status, code, fields) {
  return () => {
    throw Object.assign(new Error(code), { response: { status, data: { code, message: code, fields } } });
  };
}

/** A route handler for a server that cannot be reached. */
export function dropConnection() {
  throw new Error('Network Error');
}

function matchRoute(pattern, route) {
  return new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(route);
}

/**
 * An axios adapter that answers from a table such as `{'GET /orgs/:orgId/channels': handler}`.
 * A handler is a response body, or a function of `{params, query, body, headers}` that returns one.
 */
export function createFakeHttp(initialRoutes = {}) {
  let routes = Object.entries(initialRoutes);
  const requests = [];

  async function handleRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const [pattern, handler] = routes.find(([candidate]) => matchRoute(candidate, route)) ?? [
      route,
      createErrorHandler(404, 'not_found'),
    ];
    const request = {
      route,
      baseUrl: config.baseURL,
      params: { ...matchRoute(pattern, route)?.groups },
      query: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers,
    };
    requests.push(request);
    try {
      const data = typeof handler === 'function' ? await handler(request) : handler;
      return { status: 200, data, headers: {}, config };
    } catch (error) {
      throw new AxiosError(error.message, undefined, config, null, error.response);
    }
  }

  return Object.assign(handleRequest, {
    /** Adds routes, which take precedence over the earlier ones. */
    setRoutes(newRoutes) {
      routes = [...Object.entries(newRoutes), ...routes];
    },
    getRequests: (pattern) => requests.filter(({ route }) => matchRoute(pattern, route)),
  });
}
