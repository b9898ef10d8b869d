// Runs the Expo CLI with no network calls of its own: node scripts/expo.mjs <arguments>
import { createRequire } from 'node:module';

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
// With no desktop to open a browser on, Expo would exit. This way it prints the address.
if (process.platform === 'linux' && !process.env.DISPLAY && !process.env.WAYLAND_DISPLAY) {
  process.env.BROWSER ??= 'none';
}
createRequire(import.meta.url)('expo/bin/cli');
