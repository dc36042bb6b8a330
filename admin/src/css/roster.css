.drop-zone {
  padding: 16px 0;
  border: 2px dashed var(--creamBorder);
  border-radius: 18px;
  background: var(--cream);
}

.roster-guide .detail-list {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(15rem, 30%)), 1fr));
}

.roster-note {
  color: var(--warning);
  font-size: 0.8125rem;
}
