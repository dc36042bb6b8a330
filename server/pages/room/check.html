<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Camera and microphone check</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="../palette.css" />
    <link rel="stylesheet" href="room.css" />
    <link rel="stylesheet" href="check.css" />
    <script type="module" src="check.js"></script>
  </head>
  <body>
    <main class="check">
      <div class="stage">
        <video aria-label="Camera preview" autoplay muted playsinline></video>
        <div class="status">
          <svg class="status-icon" aria-hidden="true"><use href="icons.svg#camera-off" /></svg>
          <p class="status-title">Allow the camera and microphone</p>
          <p class="status-detail">Students see nothing until you start the class.</p>
        </div>
      </div>

      <div class="check-settings">
        <div class="check-problem" role="alert" hidden>
          <p></p>
          <button class="button">Try again</button>
        </div>

        <div class="check-fields">
          <label
            >Camera
            <select name="camera" disabled></select
          ></label>
          <label
            >Microphone
            <select name="microphone" disabled></select
          ></label>
        </div>
        <label class="check-level">Speak to test <progress max="1" value="0"></progress></label>
      </div>
    </main>
  </body>
</html>
