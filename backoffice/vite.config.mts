import {defineConfig} from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/backoffice/',
  build: {chunkSizeWarningLimit: 2000, reportCompressedSize: false},
});
