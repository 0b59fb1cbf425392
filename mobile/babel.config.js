// Metro runs a module when it is first used. Without the same for these barrels, each test file would load
// every screen and all of Reanimated.
const LAZY_IN_TESTS = /screens.lazy.screens\.ts$|node_modules.react-native-(reanimated|zoom-toolkit)\b/;

const testOptions = {
  // Jest runs CommonJS, which has no `import()`.
  plugins: ['@babel/plugin-transform-dynamic-import'],
  overrides: [{ test: LAZY_IN_TESTS, presets: [['babel-preset-expo', { lazyImports: () => true }]] }],
};

module.exports = (api) => ({ presets: ['babel-preset-expo'], ...(api.env('test') && testOptions) });
