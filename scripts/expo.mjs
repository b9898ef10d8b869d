// Runs the Expo CLI with no network calls of its own: node scripts/expo.mjs <arguments>
import { createRequire } from 'node:module';

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
createRequire(import.meta.url)('expo/bin/cli');
