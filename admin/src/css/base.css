*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--ink);
  font:
    0.9375rem/1.45 system-ui,
    'Segoe UI',
    Roboto,
    'Noto Sans',
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
dl,
dd,
ul,
ol {
  margin: 0;
  padding: 0;
}

h1,
h2,
h3 {
  color: var(--board);
  line-height: 1.25;
  overflow-wrap: anywhere;
}

h1 {
  font-size: min(1.75rem, 10vw);
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
}

a {
  color: var(--boardLight);
  font-weight: 600;
  text-decoration: none;
}

a:hover,
p a {
  text-decoration: underline;
}

button,
input,
select,
textarea {
  font: inherit;
}

time,
.no-wrap {
  white-space: nowrap;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--focusColor, var(--boardLight));
  outline-offset: 2px;
}

.wrap-anywhere {
  overflow-wrap: anywhere;
}

.multiline {
  white-space: pre-line;
}

.muted {
  color: var(--inkMuted);
}

.detail {
  color: var(--inkMuted);
  font-size: 0.8125rem;
  font-weight: 400;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.actions:empty {
  display: none;
}

.logo {
  flex: none;
  width: 40px;
  height: 40px;
  border-radius: 24%;
  background: var(--white);
  box-shadow: 0 0 0 1px var(--borderOnDark);
  object-fit: contain;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
