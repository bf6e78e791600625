const {TestEnvironment} = require('jest-environment-node');
const {runInContext} = require('node:vm');

/** Omits the globals that fake timers and spies replace, such as `Date` and `setTimeout`. */
const BOUND_GLOBAL_NAMES = `
  Array, ArrayBuffer, Boolean, Buffer, Error, Float32Array, Function, Int32Array, JSON, Map, Math, Number, Object,
  Promise, Reflect, RegExp, Set, String, Symbol, Uint8Array, WeakMap, WeakSet, isNaN, parseFloat, parseInt`;

/**
 * In a `vm` context, each read of a global calls a native interceptor, which makes `Math.abs(x)` about 20 times
 * slower. Script-scope bindings bypass it. Unlike `sandboxInjectedGlobals`, a module may still declare these names.
 */
module.exports = class BoundGlobalsEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    runInContext(
      `const {${BOUND_GLOBAL_NAMES}} = globalThis;`,
      this.getVmContext(),
    );
  }
};
