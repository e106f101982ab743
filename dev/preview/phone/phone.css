@import '../fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
body {
  background: #1a1a2e;
  -webkit-font-smoothing: antialiased;
}

/* A phone draws no scrollbar track and no focus ring around a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  min-width: 0;
  outline: none;
}

/*
 * Safe-area insets are measured on an element padded with env(safe-area-inset-*), which is zero in
 * a desktop browser. These are the insets of a notched phone and of a small Android phone.
 */
body > [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}
@media (max-height: 700px) {
  body > [style*='safe-area-inset-top'] {
    padding: 24px 0 16px !important;
  }
}

/*
 * On a phone, a screen under the current one keeps its layout. The stack's web build removes it
 * instead, and a list that measures rows of zero height then renders all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.camera-view {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: radial-gradient(ellipse at 50% 46%, #3a4160, #1b1d30 55%, #0e0f1a);
}
.camera-view[data-torch='true'] {
  background: radial-gradient(ellipse at 50% 46%, #9a9788, #3c3d4a 50%, #12131f);
}
.camera-view canvas {
  width: 42vw !important;
  height: 42vw !important;
  border-radius: 10px;
  filter: brightness(0.88);
  transform: translateY(-4vh) rotate(-4deg);
}

.date-input {
  box-sizing: border-box;
  height: 48px;
  padding: 0 12px;
  border: 1px solid;
  border-radius: 8px;
  background: none;
  font: 16px Montserrat-Regular;
}
