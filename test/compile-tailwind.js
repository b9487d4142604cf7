const fs = require('node:fs');

module.exports = async function compileTailwind() {
  process.env.NATIVEWIND_OS = 'ios';
  const { css } = await require('postcss')([require('tailwindcss')()]).process(
    fs.readFileSync('global.css', 'utf8'),
    { from: undefined },
  );
  const {
    cssToReactNativeRuntime,
  } = require('react-native-css-interop/dist/css-to-rn');
  const {
    cssToReactNativeRuntimeOptions,
  } = require('nativewind/dist/metro/common');
  process.env.COMPILED_STYLES = JSON.stringify(
    cssToReactNativeRuntime(css, {
      ...cssToReactNativeRuntimeOptions,
      inlineRem: 16,
    }),
  );
};
