import { createDevServer } from './createDevServer';

const server = createDevServer({ environment: process.env, logStream: process.stdout });

// All interfaces, so that a phone on the local network can connect.
server.listen({ host: '0.0.0.0', port: 8787 }).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
