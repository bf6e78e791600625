declare module 'libheif-js/wasm-bundle' {
  const libheif: import('libheif-js/libheif-wasm/libheif').MainModule;
  export default libheif;
}
