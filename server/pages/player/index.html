<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Recording</title>
    <link rel="stylesheet" href="../palette.css" />
    <link rel="stylesheet" href="player.css" />
    <script type="module" src="player.js"></script>
  </head>
  <body>
    <video playsinline disablepictureinpicture></video>
  </body>
</html>
