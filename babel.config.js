module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    test: {
      // Metro selects this profile for the phone. Jest's default targets an older engine.
      presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
      // Jest runs CommonJS, in which a native `import()` needs an experimental Node flag.
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  },
};
