.checklist li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 8px 14px;
  padding: 14px 0;
  border-top: 1px solid var(--creamBorder);
}

.checklist li:last-child {
  padding-bottom: 0;
}

.checklist li > div {
  flex: 1 1 13rem;
}

.checklist-marker {
  display: grid;
  place-items: center;
  width: 2rem;
  height: 2rem;
  border-radius: 50%;
  background: var(--gold);
  color: var(--board);
  font-weight: 700;
}

.checklist [data-done='true'] .checklist-marker {
  background: var(--boardLight);
  color: var(--white);
}

.trend-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 25rem), 1fr));
  gap: 16px;
}

.trend-grid figure {
  margin: 0;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
}

.trend-grid figcaption {
  margin-bottom: 10px;
}

.trend-grid .chart {
  height: 12.5rem;
}
