@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
}

svg > * {
  color-scheme: light dark;
  font-family: Roboto, sans-serif;
}

.card {
  fill: light-dark(#ffffff, #1a2436);
}

.card,
.divider {
  stroke: light-dark(#e2e6de, #2b374d);
}

.glyph {
  font: 22px Ionicons;
  fill: #ffffff;
  text-anchor: middle;
  dominant-baseline: central;
}

.title {
  font-size: 16px;
  font-weight: bold;
  fill: light-dark(#171c21, #f5f8fb);
}

.caption {
  font-size: 12px;
  text-anchor: middle;
}

.subtitle {
  font-size: 13px;
  fill: light-dark(#5b6570, #9daabd);
}

.active-row {
  fill: light-dark(#edf8d2, #2c3b1b);
}

.active-label {
  font-size: 12px;
  font-weight: bold;
  fill: light-dark(#4a6412, #c4f25c);
  text-anchor: end;
}
