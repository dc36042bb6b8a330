.board {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  background: var(--stage);
  user-select: none;
  -webkit-user-select: none;
}

.board-surface {
  position: relative;
  flex: 1;
}

.board canvas {
  position: absolute;
  inset: 0;
  max-width: 100%;
  max-height: 100%;
  margin: auto;
  outline: 1px solid var(--board-light);
  cursor: crosshair;
  touch-action: none;
}

.board button {
  display: grid;
  place-items: center;
  padding: 0;
  background: var(--board);
  color: var(--gold-on-dark);
}

.board button[aria-pressed='true'] {
  background: var(--gold);
  color: var(--board);
}

.board-scroll {
  position: absolute;
  right: 4px;
  /* Above the app's full screen button. */
  bottom: 54px;
  display: grid;
  gap: 6px;
}

@media (max-height: 200px) {
  .board-scroll {
    grid-auto-flow: column;
  }
}

.board-toolbar {
  display: flex;
  align-items: center;
  height: 52px;
  padding: 0 6px;
  overflow-x: auto;
  background: var(--board);
}

.board-toolbar [name='previousPage'] {
  margin-left: auto;
}

.board-toolbar output {
  color: var(--gold-on-dark);
  font-size: 14px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.board-swatch {
  width: 22px;
  height: 22px;
  border: 2px solid var(--ink-on-dark);
  border-radius: 50%;
  background: currentColor;
}
