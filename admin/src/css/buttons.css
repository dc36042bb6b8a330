.button,
.icon-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  border: 1px solid var(--transparent);
  border-radius: 1.375rem;
  background: none;
  cursor: pointer;
  transition: background-color 120ms;
}

.button {
  gap: 8px;
  padding: 0.3em 18px;
  font-weight: 600;
}

.button:hover {
  text-decoration: none;
}

.button svg {
  font-size: 1.15rem;
}

.button:active,
.icon-button:active {
  scale: 0.98;
}

.button:disabled,
.icon-button:disabled {
  opacity: 0.4;
  pointer-events: none;
}

.button[aria-disabled] {
  cursor: progress;
}

.button-primary {
  background: var(--board);
  color: var(--goldOnDark);
}

.button-primary:hover {
  background: var(--boardLight);
}

.button-secondary {
  border-color: var(--inputBorder);
  background: var(--white);
  color: var(--board);
}

.button-danger {
  background: var(--danger);
  color: var(--white);
}

.button-danger:hover {
  filter: brightness(0.9);
}

.button-text,
.button-text-danger {
  padding: 0 12px;
  color: var(--boardLight);
  white-space: nowrap;
}

.button-text-danger {
  color: var(--danger);
}

.button-secondary:hover,
.button-text:hover,
.icon-button:hover {
  background: var(--selected);
}

.button-text-danger:hover {
  background: var(--dangerSurface);
}

.icon-button {
  flex: none;
  width: 44px;
  padding: 0;
  color: inherit;
  font-size: 1.35rem;
}
