.price-list > div {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  padding: 8px 0;
}

.price-list > div + div {
  border-top: 1px solid var(--border);
}

.price-list dt {
  flex: 1 1 6rem;
  min-width: 0;
}

.price-list dd {
  margin-left: auto;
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
