html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw no permanent scroll bars. */
* {
  scrollbar-width: none;
}

.fill-parent {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* On a phone, the text alignments `left` and `right` mean start and end. */
[style*='direction: ltr'] {
  --text-start: left;
  --text-end: right;
}

[style*='direction: rtl'] {
  --text-start: right;
  --text-end: left;
}

.text-left:not(.text-center) {
  text-align: var(--text-start);
}

.text-right:not(.text-center) {
  text-align: var(--text-end);
}

/* Phones apply a color matrix to sRGB values; a browser's default is linear RGB. */
filter {
  color-interpolation-filters: sRGB;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, a placeholder takes the layout's direction. */
:placeholder-shown {
  direction: inherit;
}
