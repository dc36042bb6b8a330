.sign-in {
  display: grid;
  grid-template-columns: minmax(0, 25rem);
  place-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 24px 16px 64px;
  background: linear-gradient(var(--board), var(--boardLight));
}

.sign-in-brand {
  color: var(--inkOnDark);
  text-align: center;
}

.sign-in-brand h1 {
  margin-top: 8px;
  color: var(--goldOnDark);
}

.sign-in-brand .logo {
  width: 72px;
  height: 72px;
}

.sign-in .form-actions .button {
  flex: 1;
}
