<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <title>Your account</title>
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
        font-display: block;
      }
      html, body, #root { height: 100%; margin: 0; }
      html { color-scheme: light dark; }
      #root { display: flex; }
      #announcements { position: fixed; top: 0; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); white-space: nowrap; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="announcements" role="log" aria-live="polite"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
