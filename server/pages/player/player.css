html {
  background: var(--stage);
}

video {
  position: fixed;
  inset: 0;
  width: 100%;
  height: 100%;
}

/* Android's web view draws a grey placeholder until the first frame. */
video:not(.is-loaded) {
  opacity: 0;
}
