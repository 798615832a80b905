@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* react-native-web lists this family for the system font. Inter stands in for a phone's, on every machine alike. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

input,
textarea {
  outline: none;
}

/*
 * Without a GPU, Chromium culls the wrong end of a partly covered WebGL canvas. It never culls one whose filter moves
 * pixels, and this blur is too small to see.
 */
.maplibregl-canvas {
  filter: blur(0.01px);
}
