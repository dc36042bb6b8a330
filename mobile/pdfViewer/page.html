<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>PDF</title>
  </head>
  <body>
    <div id="container" role="document" aria-label="Pages" tabindex="0">
      <div class="pdfViewer"></div>
    </div>
  </body>
</html>
