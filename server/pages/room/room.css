* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html,
body {
  height: 100%;
  font-family:
    Roboto,
    'Noto Sans',
    system-ui,
    -apple-system,
    'Segoe UI',
    sans-serif;
  -webkit-tap-highlight-color: transparent;
}

svg {
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

button {
  min-width: 44px;
  min-height: 44px;
  border: 0;
  border-radius: 22px;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.35;
  cursor: default;
}

.button {
  padding: 0 24px;
  background: var(--gold);
  color: var(--board);
  font-size: 15px;
  font-weight: 700;
}

.stage {
  position: relative;
  height: 100%;
  overflow: hidden;
  background: var(--stage);
}

.stage video,
.status {
  position: absolute;
  width: 100%;
  height: 100%;
}

.status {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 16px 24px;
  background: var(--stage);
  text-align: center;
}

.status-icon {
  flex: none;
  width: 48px;
  height: 48px;
  margin-bottom: 6px;
  padding: 12px;
  border-radius: 50%;
  background: var(--board);
  color: var(--gold);
}

.status-title {
  color: var(--gold-on-dark);
  font-size: 17px;
  font-weight: 700;
}

.status-detail {
  max-width: 380px;
  color: var(--ink-on-dark);
  font-size: 13px;
  line-height: 1.4;
}

.sound-button {
  position: absolute;
  bottom: 12px;
  left: 50%;
  transform: translateX(-50%);
  white-space: nowrap;
}

.stage:has(.sound-button:not([hidden])) .status-detail {
  visibility: hidden;
}

.uplink-warning {
  position: absolute;
  top: 52px;
  right: 12px;
  left: 12px;
  width: fit-content;
  margin: auto;
  padding: 8px 14px;
  border-radius: 12px;
  background: var(--warning-surface);
  color: var(--warning);
  font-size: 13px;
  font-weight: 700;
  pointer-events: none;
}
