// Checks what can be checked without the Android and iOS SDKs. See docs/building.md.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const EXCLUDED_SOURCE_PATTERN =
  /^(dev|test|bench)\/|(^|\/)node_modules\/(react-native-web|react-dom)\//;
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const getPackageDirectory = name => path.join(ROOT_DIRECTORY, 'node_modules', name);

const runCommand = (file, args) =>
  execFileSync(file, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const runReactNativeCli = args =>
  runCommand(process.execPath, [path.join(getPackageDirectory('react-native'), 'cli.js'), ...args]);

const assertEmpty = (items, description) => {
  if (items.length > 0) {
    throw new Error(`${description}:\n${items.join('\n')}`);
  }
};

const hasNativeCode = packageName =>
  packageName !== 'react-native' &&
  fs.readdirSync(getPackageDirectory(packageName)).some(name => name.endsWith('.podspec'));

/** Returns the package that holds `sourcePath`, or undefined for the app's own files. */
const getPackageName = sourcePath => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1];

/** Returns the paths of the bundle's source files, relative to the repository. */
const createBundle = (platform, bundlePath) => {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Release builds do not minify the input of hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'));
};

const compileBundle = (bundlePath, bytecodePath) => {
  const compilerDirectory = path.join(getPackageDirectory('hermes-compiler'), 'hermesc');
  const hermescPath = path.join(compilerDirectory, HERMESC_PATHS[process.platform]);
  runCommand(hermescPath, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
};

const checkAutolinking = (platform, config, sourcePaths) => {
  if (!config.project[platform]) {
    throw new Error(`The React Native CLI found no ${platform} project`);
  }
  // The CLI links direct dependencies only, so a bundled transitive one would crash at import.
  const bundledPackages = sourcePaths.map(getPackageName).filter(Boolean);
  const nativePackages = [...new Set([...Object.keys(dependencies), ...bundledPackages])]
    .filter(name => fs.existsSync(getPackageDirectory(name)))
    .filter(hasNativeCode);
  assertEmpty(
    nativePackages.filter(name => !config.dependencies[name]?.platforms[platform]),
    `These packages have native code and are not autolinked on ${platform}`,
  );
  return nativePackages.length;
};

const checkPlatform = (platform, config) => {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});

  const sourcePaths = createBundle(platform, bundlePath);
  assertEmpty(
    sourcePaths.filter(sourcePath => EXCLUDED_SOURCE_PATTERN.test(sourcePath)),
    `The ${platform} bundle contains development or browser code`,
  );
  const nativePackageCount = checkAutolinking(platform, config, sourcePaths);
  compileBundle(bundlePath, bytecodePath);

  const bytecodeMegabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${bytecodeMegabytes} MB of Hermes bytecode, ` +
      `${nativePackageCount} native packages autolinked`,
  );
};

const cliConfig = JSON.parse(runReactNativeCli(['config']));
PLATFORMS.forEach(platform => checkPlatform(platform, cliConfig));
