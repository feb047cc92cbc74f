const expoOptions = { jsxImportSource: 'nativewind' };

// Jest names no engine, so the preset would apply the many transforms that an older Hermes needs.
const jestOptions = { ...expoOptions, unstable_transformProfile: 'hermes-stable' };

const jestOverrides = [
  { presets: [['babel-preset-expo', jestOptions]] },
  {
    // Each test file mounts the whole app, but then loads only the components that it renders.
    include: [/node_modules/, './src/components', './src/features'],
    presets: [['babel-preset-expo', { ...jestOptions, lazyImports: () => true }]],
  },
];

module.exports = (api) => ({
  presets: [['babel-preset-expo', expoOptions], 'nativewind/babel'],
  env: { production: { plugins: ['react-native-paper/babel'] } },
  overrides: api.env('test') ? jestOverrides : [],
});
