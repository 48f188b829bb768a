/*
 * A native stack keeps a covered screen laid out. The web stack gives it no size, and a virtualised list then mounts
 * every row in an attempt to fill its viewport.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

textarea {
  resize: none;
}
