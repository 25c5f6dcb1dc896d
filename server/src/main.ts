import { parseConfig } from './config';
import { createServer } from './createServer';
import { createChatCompletionsProvider } from './providers/chatCompletions';
import { createMedlinePlusProvider } from './providers/medlinePlus';
import { createCachedTopicProvider } from './providers/topicCache';
import { registerGracefulShutdown } from './shutdown';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const server = createServer({
    estimateProvider: createChatCompletionsProvider({
      baseUrl: config.MODEL_BASE_URL,
      apiKey: config.MODEL_API_KEY,
      modelName: config.MODEL_NAME,
    }),
    topicProvider: createCachedTopicProvider(
      createMedlinePlusProvider({ endpointUrl: config.HEALTH_LIBRARY_URL }),
    ),
    estimateRateLimitPerMinute: config.ESTIMATE_RATE_LIMIT_PER_MINUTE,
    estimateDailyLimit: config.ESTIMATE_DAILY_LIMIT,
    trustedProxies: config.TRUSTED_PROXIES,
    logStream: process.stdout,
  });
  registerGracefulShutdown(server);
  await server.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
