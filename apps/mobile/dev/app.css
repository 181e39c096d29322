@font-face {
  font-family: Fraunces-SemiBold;
  src: url('../assets/fonts/Fraunces-SemiBold.ttf');
}
@font-face {
  font-family: Figtree-Regular;
  src: url('../assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree-Medium;
  src: url('../assets/fonts/Figtree-Medium.ttf');
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('../assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: Figtree-Bold;
  src: url('../assets/fonts/Figtree-Bold.ttf');
}

#root {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}

/* A phone shows neither scroll bars nor a second outline on a focused field. */
* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}
input,
textarea {
  outline: none;
}

/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}
