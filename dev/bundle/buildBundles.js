// Builds and checks the release bundles with the flags that Gradle and Xcode use. It needs neither.
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import { findDevelopmentContent } from './findDevelopmentContent.js';

const PLATFORMS = ['android', 'ios'];
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

function buildBundle(platform) {
  const outputDirectory = path.join('build', platform);
  const paths = {
    bundle: path.join(outputDirectory, 'index.bundle'),
    sourceMap: path.join(outputDirectory, 'index.bundle.map'),
    bytecode: path.join(outputDirectory, 'index.hbc'),
    assets: path.join(outputDirectory, 'assets'),
  };
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(paths.assets, { recursive: true });

  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${paths.bundle}`,
      `--sourcemap-output=${paths.sourceMap}`,
      `--assets-dest=${paths.assets}`,
      ...process.argv.slice(2),
    ],
    { stdio: 'inherit' },
  );
  execFileSync(
    HERMESC_PATH,
    [
      '-w',
      '-emit-binary',
      '-O',
      '-output-source-map',
      `-out=${paths.bytecode}`,
      paths.bundle,
    ],
    { stdio: 'inherit' },
  );
  return paths;
}

function assertReleaseContent(paths) {
  const { sources } = JSON.parse(readFileSync(paths.sourceMap, 'utf8'));
  const findings = findDevelopmentContent({
    code: readFileSync(paths.bundle, 'utf8'),
    modulePaths: sources.map(source => path.relative('.', source)),
  });
  if (findings.length > 0) {
    throw new Error(
      `${paths.bundle} contains development content: ${findings.join(', ')}`,
    );
  }
}

function getDirectorySize(directory) {
  return readdirSync(directory, { recursive: true })
    .map(entryPath => statSync(path.join(directory, entryPath)))
    .filter(stats => stats.isFile())
    .reduce((byteCount, stats) => byteCount + stats.size, 0);
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function describeSize(paths) {
  const bytecodeSize = statSync(paths.bytecode).size;
  const assetSize = getDirectorySize(paths.assets);
  return `${formatMegabytes(bytecodeSize + assetSize)} (bytecode ${formatMegabytes(bytecodeSize)}, assets ${formatMegabytes(assetSize)})`;
}

for (const platform of PLATFORMS) {
  const paths = buildBundle(platform);
  assertReleaseContent(paths);
  console.log(`${platform}: ${describeSize(paths)}`);
}
