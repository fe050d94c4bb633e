@font-face {
  font-family: Inter-Medium;
  src: url('../../packages/app/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../packages/app/assets/fonts/Inter-SemiBold.ttf');
}
