// Starts the dev server and Expo. Either one exiting, or Ctrl-C, stops both.
import concurrently from 'concurrently';

const apiPort = process.env.PORT ?? '8080';

console.log('Compiling the server. The first build takes a few minutes.');
console.log('Browser preview: http://localhost:8081 (add ?demo for sample plays)');
const { result } = concurrently(
  [
    { name: 'server', command: 'go -C backend run ./dev', env: { PORT: apiPort } },
    { name: 'app', command: 'npm start -s -w quibble-dev', env: { EXPO_PUBLIC_API_PORT: apiPort } },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['cyan', 'magenta'] },
);
result.catch(() => process.exit(1));
