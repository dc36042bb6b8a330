body {
  background: var(--page);
  color: var(--ink);
}

.check {
  display: grid;
  gap: 12px;
  max-width: 640px;
  margin: auto;
  padding: 16px;
}

.check .stage {
  height: auto;
  aspect-ratio: 16 / 9;
  border-radius: 20px;
}

.check-settings {
  display: grid;
  gap: 12px;
}

/* A phone on its side. */
@media (min-width: 560px) and (max-height: 320px) {
  .check {
    grid-template-columns: 240px minmax(0, 1fr);
    align-items: start;
    max-width: none;
    padding-block: 8px;
  }
}

.check label {
  font-size: 14px;
  font-weight: 600;
}

.check-fields {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
}

.check select {
  width: 100%;
  height: 48px;
  margin-top: 6px;
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--white);
  color: var(--ink);
  font: inherit;
  font-weight: 400;
  text-overflow: ellipsis;
}

.check-level {
  display: flex;
  align-items: center;
  gap: 12px;
}

.check progress {
  flex: 1;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--border);
  appearance: none;
}

.check progress::-webkit-progress-bar {
  background: var(--border);
}

.check progress::-webkit-progress-value {
  background: var(--board-light);
  transition: width 100ms;
}

.check progress::-moz-progress-bar {
  background: var(--board-light);
}

.check-problem {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--warning-surface);
  color: var(--warning);
  font-size: 14px;
  line-height: 1.4;
}

.check-problem p {
  flex: 1 1 160px;
}

.check-problem .button {
  padding: 0 16px;
  background: var(--board);
  color: var(--gold-on-dark);
}
