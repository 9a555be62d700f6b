<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FFFFFF" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#101316" />
    <title>All One</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      /* A horizontal swipe belongs to the row under the finger, not to the browser's history. */
      html,
      body {
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* A browser scrolls only a focused field's caret into view, which leaves the field half hidden. */
      div {
        scroll-padding-block: 40px;
      }
      /* Inside the control, because rows run edge to edge and rounded parents clip their children. */
      :focus-visible:not(input, textarea) {
        outline: 2px solid CanvasText;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px Canvas;
      }
      [role='main'][tabindex]:focus-visible {
        outline: none;
        box-shadow: none;
      }
    </style>
  </head>
  <body>
    <noscript>All One needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
