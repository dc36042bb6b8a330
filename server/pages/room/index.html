<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Live class</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="../palette.css" />
    <link rel="stylesheet" href="room.css" />
    <link rel="stylesheet" href="board/board.css" />
    <script type="module" src="room.js"></script>
  </head>
  <body>
    <main class="stage">
      <video id="picture" aria-label="Class video" autoplay muted playsinline hidden></video>

      <div id="status" class="status" role="status">
        <!-- Changing an href would fetch icons.svg again, which fails when the network is down. -->
        <svg class="status-icon" aria-hidden="true">
          <use data-icon="signal" href="icons.svg#signal" />
          <use data-icon="person" href="icons.svg#person" hidden />
          <use data-icon="sound" href="icons.svg#sound" hidden />
          <use data-icon="camera-off" href="icons.svg#camera-off" hidden />
        </svg>
        <p class="status-title">Connecting…</p>
        <p class="status-detail"></p>
      </div>

      <div id="board" class="board" hidden>
        <div class="board-surface">
          <canvas width="1280" height="720" role="img" aria-label="Board"></canvas>
          <div id="board-scroll" class="board-scroll" hidden>
            <button name="scrollUp" aria-label="Scroll up">
              <svg><use href="icons.svg#up" /></svg>
            </button>
            <button name="scrollDown" aria-label="Scroll down">
              <svg><use href="icons.svg#down" /></svg>
            </button>
          </div>
        </div>
        <div class="board-toolbar" role="toolbar" aria-label="Board tools">
          <button name="pen" aria-label="Pen">
            <svg><use href="icons.svg#pen" /></svg>
          </button>
          <button name="color" aria-label="Change colour">
            <span class="board-swatch"></span>
          </button>
          <button name="eraser" aria-label="Eraser">
            <svg><use href="icons.svg#eraser" /></svg>
          </button>
          <button name="undo" aria-label="Undo">
            <svg><use href="icons.svg#undo" /></svg>
          </button>
          <button name="previousPage" aria-label="Previous page">
            <svg><use href="icons.svg#left" /></svg>
          </button>
          <output aria-label="Page"></output>
          <button name="nextPage" aria-label="Next page">
            <svg><use href="icons.svg#right" /></svg>
          </button>
        </div>
      </div>

      <p id="uplink-warning" class="uplink-warning" role="alert" hidden>
        Students cannot see or hear you. Trying again…
      </p>
      <button id="enable-sound" class="button sound-button" hidden>Tap for sound</button>
    </main>
  </body>
</html>
