// `npm run dev`: the API, the PDF printer and Expo, which all stop together.
import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expoCli } from './expoCli.js';
import { startPrinter } from './printer/startPrinter.js';

const devFolder = fileURLToPath(new URL('.', import.meta.url));
const apiPort = process.env.PORT ?? '4000';
const appPort = process.env.APP_PORT ?? '8081';
const printer = await startPrinter();

const run = (args, env, stdin) =>
  spawn(process.execPath, args, {
    cwd: devFolder,
    env: { ...process.env, ...env },
    stdio: [stdin, 'inherit', 'inherit'],
  });
const appSettings = {
  // Nothing here needs an Expo account or Expo's servers.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_DEV_API_PORT: apiPort,
  EXPO_PUBLIC_DEV_PRINTER_URL: printer.url,
  EXPO_PUBLIC_DEV_SAMPLE: process.argv.includes('--sample') ? 'yes' : 'no',
};
const children = [
  run(['server/index.js'], { PORT: apiPort }, 'ignore'),
  run([expoCli, 'start', '--port', appPort], appSettings, 'inherit'),
];

console.log(`
Rateleaf
  In a browser: http://localhost:${appPort} (use a phone-sized window)
  On a phone:   join this computer's Wi-Fi, and scan the QR code below with Expo Go
  Sign-in codes are printed here.
`);

async function stop(exitCode) {
  for (const child of children) child.kill();
  await printer.stop();
  process.exit(exitCode ?? 0);
}
for (const child of children) child.on('exit', stop);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop(0));
