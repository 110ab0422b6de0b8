import { existsSync } from 'node:fs';
import concurrently from 'concurrently';
import { API_HOST, LOOPBACK_HOST, METRO_PORT, PREVIEW_PORT } from '../addresses.mts';

if (!existsSync('server/node_modules/express')) {
  console.error('The server packages are not installed. Run: npm ci --prefix server');
  process.exit(1);
}

console.log(`The preview opens at http://${LOOPBACK_HOST}:${PREVIEW_PORT} once the server has started.`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server' },
    { name: 'metro', command: `react-native start --no-interactive --host ${API_HOST} --port ${METRO_PORT}` },
    { name: 'preview', command: 'tsx dev/scripts/waitForApi.mts && vite --config dev/vite.config.mts' },
  ],
  { killOthersOn: ['failure', 'success'], prefix: 'name', padPrefix: true },
);

// concurrently has already printed the output of the command that failed.
result.catch(() => {
  process.exitCode = 1;
});
