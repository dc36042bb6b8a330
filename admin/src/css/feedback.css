.tone-neutral {
  background: var(--page);
  color: var(--inkMuted);
}

.tone-success {
  background: var(--selected);
  color: var(--boardLight);
}

.tone-warning {
  background: var(--warningSurface);
  color: var(--warning);
}

.tone-danger {
  background: var(--dangerSurface);
  color: var(--danger);
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 12px;
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
  padding: 2px 16px;
  border-radius: 12px;
}

.notice .button {
  margin-inline: -12px;
}

.notice p {
  flex: 1 1 12rem;
  min-width: 0;
  padding: 10px 0;
}

.empty-state,
.loading-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  padding: 28px 16px;
  text-align: center;
}

.empty-state > svg {
  box-sizing: content-box;
  margin-bottom: 4px;
  padding: 14px;
  border-radius: 16px;
  background: var(--selected);
  color: var(--boardLight);
  font-size: 1.5rem;
}

.empty-state p {
  max-width: 28rem;
  text-wrap: balance;
}

.empty-state .button {
  margin-top: 8px;
}

.crash-page {
  display: grid;
  place-content: center;
  min-height: 100dvh;
}

.loading-state {
  padding: 56px 16px;
  color: var(--boardLight);
  font-size: 1.6rem;
}

.spinner {
  width: 1.15em;
  height: 1.15em;
  border: 2px solid;
  border-right-color: var(--transparent);
  border-radius: 50%;
  animation: spin 800ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.toast {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 14px 18px;
  border-radius: 14px;
  background: var(--ink);
  color: var(--white);
}

.toast [data-icon] {
  display: flex;
}

.toast[data-type='error'] {
  background: var(--danger);
}
