module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, in which a native `import()` needs an experimental Node flag.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
