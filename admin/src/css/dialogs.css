dialog[open] {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 18px;
  width: 32rem;
  max-width: calc(100vw - 24px);
  padding: 24px;
  border: 0;
  border-radius: 22px;
  background: var(--white);
  color: inherit;
  overscroll-behavior: contain;
}

dialog::backdrop {
  background: var(--backdrop);
}

dialog h2 {
  font-size: 1.25rem;
}

dialog h2 + p {
  margin-top: 6px;
}

@media (width < 30rem) {
  dialog[open] {
    padding: 20px 16px;
  }

  dialog .form-actions .button {
    flex: 1 1 auto;
  }
}
