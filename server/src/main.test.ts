import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { createDeferred } from '../tests/createDeferred';
import { buildEstimate, buildFeed, buildFeedEntry } from '../tests/fixtures';
import { respondWithCompletion, respondWithJson, startMockUpstream } from '../tests/mockUpstream';
import { fetchEstimate } from '../tests/testServer';

let child;
let output;

function spawnServer(upstream, variables = {}) {
  output = '';
  child = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
    cwd: __dirname,
    env: {
      PORT: '0',
      MODEL_BASE_URL: upstream.origin,
      MODEL_API_KEY: 'test-key',
      MODEL_NAME: 'test-model',
      HEALTH_LIBRARY_URL: upstream.origin,
      ...variables,
    },
  });
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
}

async function waitForOutput(pattern) {
  while (!pattern.test(output)) {
    await once(child.stdout, 'data');
  }
  return output.match(pattern)[0];
}

function startServer(upstream, variables) {
  spawnServer(upstream, variables);
  return waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
}

async function waitForExitCode() {
  const [exitCode] = await once(child, 'close');
  return exitCode;
}

afterEach(() => {
  child.kill('SIGKILL');
});

describe('the server process', () => {
  test('exits with code 1 and names a missing variable', async () => {
    spawnServer(await startMockUpstream(respondWithJson({})), { MODEL_NAME: '' });

    expect(await waitForExitCode()).toBe(1);
    expect(output).toContain('MODEL_NAME is required');
  });

  test('serves a repeated topics request from the cache', async () => {
    const upstream = await startMockUpstream(respondWithJson(buildFeed([buildFeedEntry()])));
    const origin = await startServer(upstream);
    await fetch(`${origin}/v1/topics?code=K86.81`);

    const response = await fetch(`${origin}/v1/topics?code=K86.81`);

    expect(await response.json()).toMatchObject([{ title: 'Pancreas' }]);
    expect(upstream.requests).toHaveLength(1);
  });

  test('prints neither the description nor the key when the upstream error quotes them', async () => {
    const upstream = await startMockUpstream(
      respondWithJson({ error: { message: 'test-key cannot process Cheese omelette' } }, 401),
    );
    await fetchEstimate(await startServer(upstream, { OPENAI_LOG: 'debug' }));

    child.kill('SIGTERM');
    await waitForExitCode();

    expect(output).toContain('"upstreamStatus":401');
    expect(output).not.toMatch(/omelette|test-key/);
  });

  test.each(['SIGTERM', 'SIGINT'])(
    'completes an in-flight request, then exits, on a repeated %s',
    async (signal) => {
      const upstreamResponse = createDeferred();
      const origin = await startServer(await startMockUpstream(upstreamResponse.resolve));
      const pendingExitCode = waitForExitCode();
      const pendingResponse = fetchEstimate(origin);
      await upstreamResponse.promise;

      child.kill(signal);
      await waitForOutput(/Shutting down/);
      child.kill(signal);
      respondWithCompletion({ content: JSON.stringify(buildEstimate()) })(
        await upstreamResponse.promise,
      );

      const response = await pendingResponse;
      expect(response.status).toBe(200);
      expect(response.headers.get('connection')).toBe('close');
      expect(await pendingExitCode).toBe(0);
    },
  );
});
