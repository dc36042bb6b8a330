.site {
  display: grid;
  grid-template-columns: 15.5rem minmax(0, 1fr);
  min-height: 100dvh;
}

.site > main {
  outline: none;
}

/* The failure to load the institute, without which no page can render. */
#root > .notice {
  max-width: min(32rem, 100% - 32px);
  margin: 30dvh auto 0;
}

.skip-link {
  position: fixed;
  z-index: 2;
  top: 8px;
  left: 8px;
  padding: 12px 20px;
  border-radius: 12px;
  background: var(--gold);
  color: var(--board);
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.side-bar {
  --focusColor: var(--gold);
  position: sticky;
  z-index: 1;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  background: var(--board);
  color: var(--inkOnDark);
}

.side-bar-brand,
.side-bar-account {
  display: flex;
  align-items: center;
  gap: 12px;
}

.side-bar-brand {
  padding: 18px 20px 6px;
  color: var(--goldOnDark);
  font-size: 1.0625rem;
  line-height: 1.2;
}

.side-bar-brand strong,
.side-bar-account span {
  flex: 1;
  min-width: 0;
}

.side-bar-menu {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: space-between;
  overflow-y: auto;
}

.side-bar nav {
  padding: 0 12px 12px;
}

.side-bar nav p {
  padding: 14px 12px 4px;
  color: var(--goldOnDark);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.side-bar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 38px;
  padding: 0 12px;
  border-radius: 12px;
  color: inherit;
  font-weight: 500;
  text-decoration: none;
}

.side-bar nav svg {
  font-size: 1.2rem;
}

.side-bar nav a:hover,
.side-bar .icon-button:hover {
  background: var(--boardLight);
}

.side-bar nav a.active {
  background: var(--gold);
  color: var(--board);
  font-weight: 700;
}

.side-bar-account {
  padding: 8px 12px 8px 24px;
  border-top: 1px solid var(--boardLight);
}

.page,
.setup-progress {
  max-width: 80rem;
  margin: 0 auto;
}

.setup-progress {
  padding: 20px 32px 0;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 20px;
  padding: 28px 32px 72px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 12px 24px;
}

.page-header p {
  margin-top: 4px;
}

.page-parent {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  min-height: 44px;
  margin: -16px 0 -4px -4px;
}

@media (width > 54rem) {
  .side-bar-brand .icon-button {
    display: none;
  }
}

@media (pointer: coarse), (width <= 54rem) {
  .side-bar nav a {
    min-height: 44px;
  }
}

@media (width <= 54rem) {
  html {
    scroll-padding-top: 72px;
  }

  .site {
    display: block;
  }

  .side-bar {
    height: auto;
    max-height: 100dvh;
    border-radius: 0 0 20px 20px;
  }

  .side-bar-brand {
    padding: 10px 8px 10px 16px;
  }

  .side-bar-menu[data-open='false'] {
    display: none;
  }

  .setup-progress {
    padding: 16px 16px 0;
  }

  .page {
    gap: 16px;
    padding: 20px 16px 72px;
  }
}

@media (width < 30rem) {
  .page-header .actions {
    width: 100%;
  }

  .page-header .button {
    flex: 1 1 auto;
  }
}
