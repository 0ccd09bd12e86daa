<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #121214;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* See constants/platform-styles.web.ts. */
      @keyframes pending-move {
        to {
          transform: translate(0);
        }
      }
    </style>
    <script>
      // A phone app opens in airplane mode, so its preview does too.
      addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));
    </script>
  </head>
  <body>
    <noscript>The preview needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
