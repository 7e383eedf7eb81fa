// Usage: node scripts/checkReleaseSettings.js android|ios
// Gradle and Xcode run this before a release build.
import { parseSettings } from '../src/config/parseSettings.js';
import { readEnvironment } from './readEnvironment.js';

const [platform] = process.argv.slice(2);
try {
  parseSettings(readEnvironment('production'), { platform, isRelease: true });
} catch (error) {
  // Xcode lists a line with this prefix as a build error.
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
