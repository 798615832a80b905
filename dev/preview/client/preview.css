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

/* Gives the map its own render surface. Chromium's software compositor otherwise culls the wrong end of a covered canvas. */
.maplibregl-map {
  filter: opacity(0.999);
}
