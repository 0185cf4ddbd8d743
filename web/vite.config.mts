import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {rnw} from 'vite-plugin-rnw';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    rnw(),
    // A phone has the app's code installed; this gives a browser the same, for use offline.
    VitePWA({
      manifest: false,
      injectRegister: 'script-defer',
      workbox: {
        globPatterns: ['**/*.{js,html,ttf,png,svg}'],
        navigateFallbackDenylist: [/^\/(v1|admin|card-entry|health|ready|metrics|openapi\.json)/],
        clientsClaim: true,
      },
    }),
  ],
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [
            {name: 'start', tags: ['$initial'], priority: 1},
            // Split by screen, paying takes some twenty small files, and a browser fetches six at a time.
            {name: 'paying', test: /src[\\/]screens[\\/]billing[\\/](?!.*PaymentCalendar)/},
          ],
        },
      },
    },
  },
});
