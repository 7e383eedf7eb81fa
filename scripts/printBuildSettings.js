// Usage: node scripts/printBuildSettings.js
// Prints, as JSON, the values that Gradle and Xcode write into the app's manifest.
import { readFileSync } from 'node:fs';
import { getBuildNumber } from './getBuildNumber.js';
import { readEnvironment } from './readEnvironment.js';

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));

function readMapsApiKey(mode) {
  return readEnvironment(mode).ANDROID_MAPS_API_KEY ?? '';
}

console.log(
  JSON.stringify({
    version,
    buildNumber: getBuildNumber(version),
    debugMapsApiKey: readMapsApiKey('development'),
    releaseMapsApiKey: readMapsApiKey('production'),
  }),
);
