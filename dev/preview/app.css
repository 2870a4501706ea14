@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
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

/* A phone draws neither permanent scroll bars nor a focus ring around text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* All text but icons uses Android's system font, whatever the host has installed. */
[dir='auto']:not([style*='MaterialDesignIcons']) {
  font-family: Roboto, sans-serif !important;
}
