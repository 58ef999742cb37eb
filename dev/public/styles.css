html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* The launcher's wallpaper, which shows wherever the app's window is transparent. */
html,
.wallpaper {
  background: linear-gradient(165deg, #2d4d66, #14202f);
}

body {
  overflow: hidden;
  font-family: Roboto, system-ui, sans-serif;
}

body.in-background {
  visibility: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A multiline field grows with its text, as on Android. */
textarea {
  field-sizing: content;
}

.system-toast {
  position: fixed;
  z-index: 10000;
  inset: auto 0 96px;
  width: fit-content;
  max-width: 75%;
  margin: auto;
  padding: 12px 20px;
  border-radius: 24px;
  background: #30343a;
  box-shadow: 0 2px 12px rgb(0 0 0 / 35%);
  color: #fff;
  font-size: 14px;
  visibility: visible;
  pointer-events: none;
}

.system-toast::after {
  content: attr(aria-label);
}

.overlay-select {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

div:has(> .overlay-select:focus-visible) {
  outline: auto;
}
