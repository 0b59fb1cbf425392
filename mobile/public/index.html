<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0a0f1e" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app.webmanifest" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <meta name="sentry-dsn" content="" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        color-scheme: light dark;
        background: #ffffff;
        overscroll-behavior: none;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0a0f1e;
        }
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // Zod would otherwise try `new Function`, which the page's security policy forbids.
      globalThis.__zod_globalConfig = { jitless: true };
    </script>
  </head>
  <body>
    <noscript>Warranty Garage needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
