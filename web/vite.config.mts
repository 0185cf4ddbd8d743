import {defineConfig, type Plugin} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {rnw} from 'vite-plugin-rnw';

/** Spares a first visit one round trip, for code that runs just after the first paint. */
const prefetch = (files: RegExp): Plugin => ({
  name: 'prefetch',
  transformIndexHtml: (_html, {bundle = {}}) =>
    Object.keys(bundle)
      .filter(file => files.test(file))
      .map(file => ({
        tag: 'link',
        attrs: {rel: 'prefetch', href: `/${file}`, crossorigin: true},
        injectTo: 'head',
      })),
});

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    // Imports each component by itself, so that those of later screens load later.
    rnw({babel: {plugins: ['react-native-web']}}),
    prefetch(/\/(shell|axios)-.*\.js$/i),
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
  // The icons' table of names is read much sooner as JSON than as code.
  json: {namedExports: false},
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [
            {name: 'start', tags: ['$initial'], priority: 2},
            {name: 'shell', test: /src[\\/](shell[\\/]|.*Wheel)/, priority: 1},
            // Split by screen, paying takes some twenty small files, and a browser fetches six at a time.
            {name: 'paying', test: /src[\\/]screens[\\/]billing[\\/](?!.*PaymentCalendar)/},
          ],
        },
      },
    },
  },
});
