export { createServer, type ServerOptions } from './createServer';
export type { LogStream } from './logging';
export type { EstimateProvider, TopicProvider } from './providers/types';
export { parseInput } from './routes/parseInput';
