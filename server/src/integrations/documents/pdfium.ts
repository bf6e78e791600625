import {readFile} from 'node:fs/promises';
import {init, type WrappedPdfiumModule} from '@embedpdf/pdfium';
import {once} from 'es-toolkit';
import {DocumentError} from './documentError';

/** The heap views are replaced whenever the memory grows, so they must not be kept. */
export type Pdfium = WrappedPdfiumModule & {pdfium: {HEAPU8: Uint8Array}};

export const loadPdfium = once(async (): Promise<Pdfium> => {
  const library = await init({
    wasmBinary: new Uint8Array(
      await readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm')),
    ).buffer,
  });
  library.PDFiumExt_Init();
  return library as Pdfium;
});

export function allocateMemory({pdfium}: Pdfium, byteCount: number): number {
  const pointer = pdfium.wasmExports.malloc(byteCount);
  if (!pointer) {
    throw new DocumentError('too_large', `cannot allocate ${byteCount} bytes`);
  }
  return pointer;
}

export function freeMemory({pdfium}: Pdfium, pointer: number): void {
  pdfium.wasmExports.free(pointer);
}

/** The caller frees the returned pointer. */
export function copyToHeap(library: Pdfium, bytes: Uint8Array): number {
  const pointer = allocateMemory(library, bytes.length);
  library.pdfium.HEAPU8.set(bytes, pointer);
  return pointer;
}

/** Returns the `byteCount` bytes that `call` writes to its output parameter. */
export function readOutput(
  library: Pdfium,
  byteCount: number,
  call: (pointer: number) => unknown,
): ArrayBuffer {
  const pointer = allocateMemory(library, byteCount);
  call(pointer);
  const {buffer} = library.pdfium.HEAPU8.slice(pointer, pointer + byteCount);
  freeMemory(library, pointer);
  return buffer;
}
