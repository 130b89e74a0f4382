import { createApplication } from './application.ts';
import { type Config, parseConfig } from './config.ts';
import { startHttpServer } from './http/http-server.ts';
import { createLogger } from './logger.ts';

function readConfigOrExit(): Config {
  try {
    return parseConfig(process.env);
  } catch (error) {
    console.error((error as Error).message);
    // eslint-disable-next-line unicorn/no-process-exit -- This is the entry point.
    process.exit(1);
  }
}

const config = readConfigOrExit();
const logger = createLogger(config.LOG_LEVEL);

// Node would print the error with its properties, which can hold a secret or a query's parameters.
process.on('uncaughtException', (error) => {
  logger.fatal({ error }, 'The server stopped on an error.');
  process.exit(1);
});

const application = await createApplication({ config, logger, clock: Date });
const server = await startHttpServer(application.handler, { port: config.PORT, host: config.HOST });
const signalReceived = new Promise((resolve) => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
});
logger.info({ port: server.port }, 'Listening.');

await signalReceived;
await server.close();
await application.close();
logger.info('Stopped.');
