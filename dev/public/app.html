<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cuewren</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #bundle-status {
        margin: auto;
        padding: 24px;
        color: #666d7a;
        font: 14px/20px system-ui, sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p id="bundle-status">
        Loading the bundle. The first build takes about a minute.
      </p>
    </div>
    <script>
      const showBundleError = () => {
        document.getElementById('bundle-status').textContent =
          'The bundle failed to build. See the terminal, then reload.';
      };
    </script>
    <script src="/app.js" async onerror="showBundleError()"></script>
  </body>
</html>
