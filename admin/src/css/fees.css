.price-list > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 8px 0;
}

.price-list > div + div {
  border-top: 1px solid var(--border);
}

.price-list dd {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.price-list > div:last-child {
  color: var(--board);
  font-size: 1.125rem;
  font-weight: 700;
}

.plan-preview {
  padding: 6px 16px;
  border: 1px solid var(--creamBorder);
  border-radius: 14px;
  background: var(--cream);
}

.receipt-frame {
  width: 100%;
  height: min(36rem, 65dvh);
  border: 1px solid var(--border);
  border-radius: 12px;
}
