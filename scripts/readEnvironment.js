import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/**
 * Returns the variables that react-native-dotenv gives a bundle built in `mode`, "development" or
 * "production": later sources win, and empty values are ignored.
 */
export function readEnvironment(mode) {
  const fileVariables = [
    '.env',
    `.env.${mode}`,
    '.env.local',
    `.env.${mode}.local`,
  ]
    .filter(filePath => existsSync(filePath))
    .map(filePath => parseEnv(readFileSync(filePath, 'utf8')));
  return Object.fromEntries(
    [...fileVariables, process.env]
      .flatMap(variables => Object.entries(variables))
      .filter(([, value]) => value),
  );
}
