import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import axios, { AxiosHeaders } from 'axios';

/** An axios adapter on node:http. React Native's build of axios has only the XHR and fetch ones. */
export async function sendNodeRequest(config) {
  const options = {
    method: config.method.toUpperCase(),
    headers: AxiosHeaders.from(config.headers).toJSON(),
  };
  const [incoming] = await once(
    request(axios.getUri(config), options).end(config.data),
    'response',
  );
  const body = await text(incoming);
  const response = { status: incoming.statusCode, data: body && JSON.parse(body), config };
  if (response.status < 400) return response;
  throw Object.assign(new Error(`Status ${response.status}: ${body}`), { response, config });
}

function createUserClient(serverUrl, { id, token }) {
  async function requestJson(method, path, body = {}) {
    const response = await sendNodeRequest({
      method,
      url: `${serverUrl}/api/v1${path}`,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      data: ['post', 'patch'].includes(method) ? JSON.stringify(body) : undefined,
    });
    return response.data;
  }
  return { id, token, requestJson };
}

const START_SECONDS = process.uptime();

/** The server's date with real timers. It never runs backwards, since the cache persister waits on it. */
function startClockAt(instant) {
  Date.now = () => instant + Math.round((process.uptime() - START_SECONDS) * 1000);
}

/** Starts the real server, on an in-memory database, in a child process. */
export function startApiProcess() {
  const child = fork(require.resolve('../../../test/support/apiProcess.js'));
  return {
    /** @param {'workplace' | 'populatedStore'} fixtureName */
    async createFixture(fixtureName) {
      child.send(fixtureName);
      const [{ owner, worker, ...workplace }] = await once(child, 'message');
      startClockAt(workplace.now);
      // Responses and socket events arrive at any time, so `act` cannot enclose their updates.
      globalThis.IS_REACT_ACT_ENVIRONMENT = false;
      return {
        ...workplace,
        owner: createUserClient(workplace.serverUrl, owner),
        worker: createUserClient(workplace.serverUrl, worker),
      };
    },
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
