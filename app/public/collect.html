<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta name="keepsake-workers" content="%WORKERS%" />
    <title>Keepsake</title>
    <link rel="icon" href="/favicon.ico" />
    <link rel="stylesheet" href="%WORKERS%collect.css" />
    <script type="module" src="%WORKERS%collect.js"></script>
  </head>
  <body>
    <noscript>Keepsake encrypts your photos in this browser, so it needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
