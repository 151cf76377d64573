<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:"
    />
    <title>Chart</title>
    <style>
      main {
        position: fixed;
        inset: 0;
        overflow: hidden;
        touch-action: none;
        -webkit-user-select: none;
        user-select: none;
      }

      canvas {
        position: absolute;
        transform-origin: 0 0;
      }
    </style>
  </head>
  <body>
    <main></main>
    <script>
      // The script below removes this handler once it has started.
      window.onerror = function () {
        window.ReactNativeWebView.postMessage(JSON.stringify({ type: 'unsupported' }));
      };
    </script>
    <script src="main.ts"></script>
  </body>
</html>
