/* The phone selects a font by its file name, so each weight is a family of its own. */
@font-face {
  font-family: Montserrat-Regular;
  src: url('../../src/assets/fonts/Montserrat-Regular.ttf');
}
@font-face {
  font-family: Montserrat-Medium;
  src: url('../../src/assets/fonts/Montserrat-Medium.ttf');
}
@font-face {
  font-family: Montserrat-SemiBold;
  src: url('../../src/assets/fonts/Montserrat-SemiBold.ttf');
}
@font-face {
  font-family: Montserrat-Bold;
  src: url('../../src/assets/fonts/Montserrat-Bold.ttf');
}
