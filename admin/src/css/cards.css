.card {
  --cardPadding: clamp(16px, 2vw, 22px);
  display: flex;
  flex-direction: column;
  gap: 14px;
  min-width: 0;
  scroll-margin-top: 16px;
  padding: var(--cardPadding);
  border-radius: 18px;
  background: var(--white);
  box-shadow: 0 2px 10px var(--shadow);
}

.card-cream,
.stat-tiles > div {
  border: 1px solid var(--creamBorder);
  background: var(--cream);
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
}

/* Aligns the labels of text buttons with the card's content. */
.card-header > .actions:has(> .button-text:first-child) {
  gap: 0;
  margin: -8px -12px;
}

.card-header p {
  margin-top: 2px;
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 24rem), 1fr));
  gap: 20px;
}

.stat-tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

/* A tile grows to fit a large amount, which would otherwise break between its digits. */
.stat-tiles > div {
  flex: 1 1 9.5rem;
  max-width: 100%;
  padding: 14px 16px;
  border-radius: 16px;
}

.stat-tiles dt {
  color: var(--inkMuted);
  font-size: 0.875rem;
}

.stat-value {
  color: var(--board);
  font-size: clamp(1.2rem, 2.1vw, 1.7rem);
  font-weight: 700;
}

.detail-list {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 12rem), 1fr));
  gap: 14px 24px;
}

.chart {
  height: 15rem;
}

.chart-tooltip {
  border-radius: 12px;
}
