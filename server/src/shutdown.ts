import { ESTIMATE_TIMEOUT_MS } from '@withmeals/contract';
import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** On a signal or an uncaught error, completes the in-flight requests and exits the process. */
export function registerGracefulShutdown(server: FastifyInstance): void {
  const { close } = closeWithGrace(
    { delay: ESTIMATE_TIMEOUT_MS, skip: [...SHUTDOWN_SIGNALS], logger: false },
    async ({ err }) => {
      server.log[err ? 'fatal' : 'info']({ err }, 'Shutting down');
      await server.close();
    },
  );

  // close-with-grace exits at once on a second signal. A signal to the process group always arrives
  // more than once, because npm forwards its own copy, so these listeners ignore the repeats.
  let isClosing = false;
  for (const signal of SHUTDOWN_SIGNALS) {
    process.on(signal, () => {
      if (!isClosing) {
        isClosing = true;
        close();
      }
    });
  }
}
