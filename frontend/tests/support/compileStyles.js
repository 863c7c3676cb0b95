const { execFile } = require('node:child_process');
const fs = require('node:fs/promises');
const path = require('node:path');
const { promisify } = require('node:util');

const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

async function compileStyles(appDirectory, platform) {
  const { stdout: css } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    { cwd: appDirectory, env: { ...process.env, NATIVEWIND_OS: platform } },
  );
  const styles = cssToReactNativeRuntime(css, { inlineRem: 16 });
  const outputDirectory = path.join(appDirectory, 'node_modules/.cache/native-styles');
  await fs.mkdir(outputDirectory, { recursive: true });
  await fs.writeFile(path.join(outputDirectory, `${platform}.json`), JSON.stringify(styles));
}

/** Jest's global setup: compiles global.css for each platform, as metro.config.js does. */
module.exports = ({ rootDir }) =>
  Promise.all(['android', 'ios'].map((platform) => compileStyles(rootDir, platform)));
