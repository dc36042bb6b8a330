<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Recording upload</title>
    <script type="module" src="upload.js"></script>
  </head>
  <body></body>
</html>
