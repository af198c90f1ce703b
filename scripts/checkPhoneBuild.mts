// The phone checks that need no SDK: autolinking, codegen, and release bundles compiled by hermesc.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/phone';
const PLATFORMS = ['android', 'ios'] as const;
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
/** Sources that belong to the preview, the tests or the server. */
const DEV_SOURCE =
  /^(dev|e2e|server)\/|^(src|packages)\/.*(\/test\/|\.test\.)|^node_modules\/(react-native-web|react-dom|maplibre-gl)\//;

function runReactNative(...commandArguments: string[]): string {
  return execFileSync('npx', ['react-native', ...commandArguments], {
    encoding: 'utf8',
    maxBuffer: 1e8,
  });
}

function checkAutolinking(): void {
  const { dependencies } = JSON.parse(runReactNative('config')) as {
    dependencies: Record<string, { platforms: Record<string, unknown> }>;
  };
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    const missingPlatforms = PLATFORMS.filter(platform => !platforms[platform]);
    if (missingPlatforms.length > 0) {
      throw new Error(
        `${name} is not linked on ${missingPlatforms.join(' and ')}`,
      );
    }
  }
  console.log(`Autolinking: ${Object.keys(dependencies).length} libraries`);
}

function checkBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  // As in the native builds, hermesc gets an unminified bundle.
  runReactNative(
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundlePath,
    '--sourcemap-output',
    sourceMapPath,
  );

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const devSources = sources
    .map(source => path.relative('.', source))
    .filter(source => DEV_SOURCE.test(source));
  if (devSources.length > 0) {
    throw new Error(
      `the ${platform} bundle holds development code: ${devSources.join(', ')}`,
    );
  }

  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(
    `${platform}: ${sources.length} modules, ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
runReactNative(
  'codegen',
  '--platform',
  'all',
  '--outputPath',
  path.join(OUTPUT_DIRECTORY, 'codegen'),
);
console.log('Codegen: passed');
PLATFORMS.forEach(checkBundle);
