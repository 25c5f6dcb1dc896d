import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
});

/** Starts a loopback HTTP server that records each request and passes its response to `respond`. */
export async function startMockUpstream(respond) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    respond(response);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { origin: `http://127.0.0.1:${server.address().port}`, requests };
}

export function respondWithJson(body, statusCode = 200) {
  return (response) =>
    response
      .writeHead(statusCode, { 'content-type': 'application/json' })
      .end(JSON.stringify(body));
}

export function respondWithStalledBody() {
  return (response) => response.writeHead(200, { 'content-type': 'application/json' }).write('{');
}

export function respondWithCompletion(message, finishReason = 'stop') {
  return respondWithJson({
    id: 'completion-1',
    object: 'chat.completion',
    choices: [
      { index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } },
    ],
  });
}
