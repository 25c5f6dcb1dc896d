import { createDevServer } from './createDevServer';
import { DEV_SERVER_PORT } from './devServerPort';

const server = createDevServer({ environment: process.env, logStream: process.stdout });

// All interfaces, so that a phone on the local network can connect.
server.listen({ host: '0.0.0.0', port: DEV_SERVER_PORT }).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
