import concurrently from 'concurrently';
import { API_PORT, METRO_PORT, PREVIEW_PORT } from './ports.mjs';
import { checkDatabase, checkPort, checkServerPackages } from './preflight.mjs';

try {
  checkServerPackages();
  await checkDatabase(process.env.DATABASE_URL);
  await checkPort('API_PORT', API_PORT);
  await checkPort('METRO_PORT', METRO_PORT);
  await checkPort('PREVIEW_PORT', PREVIEW_PORT);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'npm run --silent dev --prefix server',
      env: { PORT: API_PORT },
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${METRO_PORT}`,
    },
    { name: 'preview', command: 'vite --config dev/vite.config.mjs' },
  ],
  {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
    padPrefix: true,
  },
);

// concurrently has already printed the exit code of each command.
await result.catch(() => {
  process.exitCode = 1;
});
