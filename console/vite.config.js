import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // The server replaces this placeholder with a new nonce in every response.
  html: { cspNonce: '__CSP_NONCE__' },
  // The Content-Security-Policy forbids `data:` fonts, so no asset is inlined.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1600 },
});
