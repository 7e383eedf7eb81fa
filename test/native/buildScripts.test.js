import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findDevelopmentContent } from '../../dev/bundle/findDevelopmentContent.js';
import { getBuildNumber } from '../../scripts/getBuildNumber.js';

/** Runs a file of scripts/ in a directory that holds only `contentsByFileName`. */
function runBuildScript([scriptName, ...scriptArguments], contentsByFileName) {
  const directory = mkdtempSync(path.join(tmpdir(), 'buckram-'));
  for (const [fileName, content] of Object.entries(contentsByFileName)) {
    writeFileSync(path.join(directory, fileName), content);
  }
  const result = spawnSync(
    process.execPath,
    [path.resolve('scripts', scriptName), ...scriptArguments],
    { cwd: directory, env: {}, encoding: 'utf8' },
  );
  rmSync(directory, { recursive: true });
  return result;
}

test('the release check fails instead of using the development settings', () => {
  const { status, stderr } = runBuildScript(
    ['checkReleaseSettings.js', 'android'],
    {
      '.env.development': readFileSync('.env.development'),
    },
  );
  expect(status).toBe(1);
  expect(stderr).toContain('error: Missing app settings: FIREBASE_API_KEY');
});

test('the release check passes with production settings', () => {
  const { status } = runBuildScript(['checkReleaseSettings.js', 'android'], {
    '.env.production':
      'FIREBASE_API_KEY=key\nFIREBASE_PROJECT_ID=acme\nFUNCTIONS_REGION=asia-south1\n',
  });
  expect(status).toBe(0);
});

test('the build settings hold the package version and the maps key of each build type', () => {
  const { stdout } = runBuildScript(['printBuildSettings.js'], {
    'package.json': '{ "version": "1.10.2" }',
    '.env.production': readFileSync('.env.example', 'utf8').replace(
      'ANDROID_MAPS_API_KEY=',
      'ANDROID_MAPS_API_KEY=release-key',
    ),
  });
  expect(JSON.parse(stdout)).toEqual({
    version: '1.10.2',
    buildNumber: 1_010_002,
    debugMapsApiKey: '',
    releaseMapsApiKey: 'release-key',
  });
});

test.each(['1.0', '1.0.1000', '1.0.0-beta'])(
  'version %s has no build number',
  version => {
    expect(() => getBuildNumber(version)).toThrow('must be MAJOR.MINOR.PATCH');
  },
);

test('the bundle check finds modules from dev/, test/ and bench/', () => {
  const modulePaths = [
    'src/theme/index.js',
    'node_modules/library/dev/index.js',
    'dev/start.js',
    'test/fixtures.js',
    'bench/run.js',
  ];
  expect(findDevelopmentContent({ code: '', modulePaths })).toEqual([
    'dev/start.js',
    'test/fixtures.js',
    'bench/run.js',
  ]);
});

test.each([
  'buckram-demo',
  'rafiq@buckram.example',
  'demo-buckram',
  'EMULATOR_HOST:',
])('the bundle check finds the text %s', text => {
  expect(
    findDevelopmentContent({ code: `run("${text}");`, modulePaths: [] }),
  ).toEqual([text]);
});
