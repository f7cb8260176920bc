/** Node's own `require`, for the ES modules that Jest's loader cannot evaluate. */
export const requireWithNode = process
  .getBuiltinModule('module')
  .createRequire(`${process.cwd()}/`);
