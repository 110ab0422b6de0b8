/* Makes the browser behave like a phone. */

body {
  overflow: hidden;
  word-break: keep-all;
  overflow-wrap: anywhere;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* The system bars, shown with ?systemBars: a notched phone, or a small one with a plain status bar. */

.has-system-bars {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

@media (max-height: 700px) {
  .has-system-bars {
    --inset-top: 24px;
    --inset-bottom: 16px;
  }
}

/* A page cannot set env(safe-area-inset-*), so this sets the element from which the insets are measured. */
.has-system-bars > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* The filter draws white over a dark screen and black over a light one. */
.has-system-bars::before,
.has-system-bars::after {
  content: '';
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100) invert(0.06);
}

.has-system-bars::before {
  inset: 0 0 auto;
  height: var(--inset-top);
  mask:
    url('./clock.svg') left 32px top 58% / auto 14px no-repeat,
    url('./indicators.svg') right 26px top 58% / auto 14px no-repeat;
}

.has-system-bars::after {
  bottom: calc(var(--inset-bottom) / 4);
  left: 33%;
  width: 34%;
  height: 5px;
  border-radius: 3px;
}

/* Dialogs that the operating system would draw. */

.system-dialog {
  box-sizing: border-box;
  width: calc(100% - 24px);
  max-width: none;
  margin: auto 12px calc(var(--inset-bottom, 0px) + 12px);
  padding: 20px 16px 16px;
  border: 0;
  border-radius: 24px;
  background: #f2f2f7;
  color: #1c1c1e;
  text-align: center;
  overflow-wrap: anywhere;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}

.system-dialog p {
  margin: 0 0 12px;
  white-space: pre-line;
}

.system-dialog :is(input, button) {
  box-sizing: border-box;
  width: 100%;
  height: 52px;
  margin-top: 8px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  background: white;
  font: 17px Pretendard-SemiBold;
}

.system-dialog button {
  color: #0062cc;
  cursor: pointer;
}

.pdf-pages canvas {
  display: block;
  width: 100%;
  margin-bottom: 10px;
}
