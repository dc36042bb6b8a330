import { AxiosError } from 'axios';

/** A route value that answers with an API error. */
export function failWith(status, message, details) {
  return () => {
    throw Object.assign(new AxiosError(message), {
      response: { status, data: { message, ...details } },
    });
  };
}

/** A route value that behaves like an unreachable server. */
export function dropConnection() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function toPage(items) {
  return { items, nextCursor: null };
}

function matchRoute(pattern, requestLine) {
  const expression = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  return expression.exec(requestLine);
}

/**
 * An in-memory server behind an axios adapter. `routes` maps "METHOD /path/:param" to a reply or
 * to a function of `{ params, query, body }`. Tests may change `routes` while the app runs.
 */
export function createMemoryServer(routes) {
  const requests = [];

  async function adapter(config) {
    const line = `${config.method.toUpperCase()} ${config.url}`;
    const pattern =
      line in routes ? line : Object.keys(routes).find((key) => matchRoute(key, line));
    const request = {
      line,
      params: pattern && matchRoute(pattern, line).groups,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);

    const route = pattern ? routes[pattern] : failWith(404, `No test route for ${line}`);
    try {
      const reply = typeof route === 'function' ? await route(request) : route;
      return { status: 200, data: JSON.stringify(reply), headers: {}, config };
    } catch (error) {
      throw Object.assign(error, { config });
    }
  }

  const getRequests = (pattern) => requests.filter(({ line }) => matchRoute(pattern, line));
  return { routes, adapter, getRequests };
}
