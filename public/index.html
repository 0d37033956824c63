<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#f7f3ea, #0b0b0d);
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
        text-align: center;
        color: light-dark(#7a5a00, #d4af37);
        font:
          16px/32px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root">
      <div id="splash"><b lang="ar">أذكار المسلم اليومية</b><br />Muslim Daily Supplications</div>
    </div>
    <script>
      // While the bundle downloads, the splash loads the system's fonts and this its locale data. Both take time.
      'a'.localeCompare(Intl.DateTimeFormat().resolvedOptions().locale);
    </script>
  </body>
</html>
