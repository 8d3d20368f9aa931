html {
  background: #03090d;
  color-scheme: dark;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ [role="switch"]:checked) {
  background-color: #ffd85c !important;
}
.phone-frame {
  width: 390px;
  height: min(780px, 100vh - 96px);
  margin: auto;
  border: 1px solid #21485c;
  border-radius: 32px;
  /* The iframe itself stays square: rounding it breaks the tab bar's blur in Chromium. */
  padding: 32px 0;
  background: #081923;
}
.phone-frame iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.date-input {
  padding: 14px;
  border: 0;
  border-radius: 10px;
  background: #163b4f;
  font: 18px Barlow_500Medium;
}
.map {
  position: absolute;
  inset: 0;
  overflow: hidden;
  touch-action: none;
  user-select: none;
  cursor: grab;
}
.map path {
  vector-effect: non-scaling-stroke;
  stroke-linejoin: round;
}
.map-label {
  position: absolute;
  font-size: 11px;
  white-space: nowrap;
  opacity: 0.7;
  transform: translate(-50%, 2px);
}
.map-label::after {
  content: attr(data-name);
}
.map-marker {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
textarea {
  field-sizing: content;
}
