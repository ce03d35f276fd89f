const { execFileSync } = require('node:child_process');

const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

/** Compiles Tailwind as Metro does for a phone, so that tests can assert on rendered styles. */
module.exports = async function compileStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'src/theme/global.css'],
    { env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' },
  );
  // Workers inherit the environment.
  process.env.COMPILED_STYLES = JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 }));
};
