<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Frontbench</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #loading {
        margin: auto;
        font: 16px system-ui;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Frontbench.</noscript>
    <div id="root"><p id="loading">Opening Frontbench…</p></div>
  </body>
</html>
