import vm from 'node:vm';
import type {Platform} from '../../scripts/phone/checkNativeProjects';
import {createNativeModules, createStub} from './nativeModules';

interface PhoneContext {
  globals: vm.Context;
  /** Uncaught errors, errors that a boundary caught, and `console.error` calls. */
  errors: Set<unknown>;
  renderedTexts: Set<string | undefined>;
}

const BUILT_INS_MISSING_IN_HERMES = `console Atomics FinalizationRegistry Iterator SharedArrayBuffer
  WebAssembly Array.fromAsync Array.prototype.toSorted Map.groupBy Object.groupBy Intl.DisplayNames
  Intl.ListFormat Intl.Locale Intl.PluralRules Intl.RelativeTimeFormat Intl.Segmenter Intl.supportedValuesOf`;

/** Returns a V8 context with the globals that React Native's native side installs. Its timers never fire. */
export async function createPhoneContext(
  platform: Platform,
): Promise<PhoneContext> {
  const errors = new Set<unknown>();
  const renderedTexts = new Set<string | undefined>();
  const globals: vm.Context = vm.createContext({
    HermesInternal: {hasPromise: () => true},
    RN$Bridgeless: true,
    RN$useAlwaysAvailableJSErrorHandling: true,
    RN$handleException: (error: unknown) => errors.add(error),
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => false,
    nativeLoggingHook() {},
    nativeModuleProxy: {
      ...(await createNativeModules(platform)),
      NitroModules: {
        install() {
          const createDeviceFactory = (): Promise<never> =>
            new Promise(() => {});
          globals.NitroModulesProxy = {
            createHybridObject: () => createStub({createDeviceFactory}),
          };
        },
      },
    },
    nativeFabricUIManager: createStub({
      createNode: (...[, , , props]: ({text?: string} | null)[]) =>
        renderedTexts.add(props?.text),
    }),
    setTimeout() {},
    clearTimeout() {},
    setInterval() {},
    clearInterval() {},
    requestAnimationFrame() {},
    cancelAnimationFrame() {},
    TextEncoder,
    atob,
    btoa,
  });
  for (const name of BUILT_INS_MISSING_IN_HERMES.split(/\s+/)) {
    vm.runInContext(`delete globalThis.${name}`, globals);
  }
  return {globals, errors, renderedTexts};
}
