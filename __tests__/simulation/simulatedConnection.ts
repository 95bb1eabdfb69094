export const NETWORK_FAULTS = [
  'lostRequest',
  'lostResponse',
  'delayedResponse',
  'duplicatedResponse',
  'errorBeforeCommit',
  'errorAfterCommit',
  'captivePortal',
];

/** Holds each request of one device until a step delivers it, so the history sets their order. */
export function createSimulatedConnection(server) {
  const pendingExchanges = [];
  const lastResponseByPath = new Map();
  let lastPush = null;

  function sendRequest(request) {
    // Photo transfers run apart from record sync and are not simulated.
    if (request.path.startsWith('/photos/')) return Promise.resolve(null);
    if (request.method === 'POST') lastPush = request;
    return new Promise((resolve) => pendingExchanges.push({ request, resolve }));
  }

  /** Completes the oldest pending request, normally or with one of `NETWORK_FAULTS`. */
  async function deliverRequest(fault = null) {
    const exchange = pendingExchanges.shift();
    if (exchange === undefined) return;
    const { request, resolve } = exchange;
    const getResponse = async () => exchange.response ?? server.handleRequest(request);

    switch (fault) {
      case 'lostRequest':
        return resolve(null);
      case 'lostResponse':
        await getResponse();
        return resolve(null);
      case 'delayedResponse':
        return pendingExchanges.unshift({ ...exchange, response: await getResponse() });
      case 'duplicatedResponse':
        return resolve(lastResponseByPath.get(request.path) ?? null);
      case 'errorBeforeCommit':
        return resolve({ status: 503, body: 'Service Unavailable' });
      case 'errorAfterCommit':
        await getResponse();
        return resolve({ status: 504, body: 'Gateway Timeout' });
      case 'captivePortal':
        return resolve({ status: 200, body: '<html>Sign in to Wi-Fi</html>' });
      default:
        lastResponseByPath.set(request.path, await getResponse());
        return resolve(lastResponseByPath.get(request.path));
    }
  }

  /** A copy of the last push reaches the server late, and nothing receives its response. */
  async function repeatLastPush() {
    if (lastPush === null) return;
    await server.handleRequest(lastPush);
  }

  return {
    sendRequest,
    deliverRequest,
    repeatLastPush,
    hasPendingRequest: () => pendingExchanges.length > 0,
    dropPendingRequests: () => pendingExchanges.splice(0),
  };
}
