@font-face {
  font-family: Fraunces-SemiBold;
  src: url('../src/assets/fonts/Fraunces-SemiBold.ttf');
}

@font-face {
  font-family: OpenSans-Regular;
  src: url('../src/assets/fonts/OpenSans-Regular.ttf');
}

@font-face {
  font-family: OpenSans-SemiBold;
  src: url('../src/assets/fonts/OpenSans-SemiBold.ttf');
}

@font-face {
  font-family: OpenSans-Bold;
  src: url('../src/assets/fonts/OpenSans-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
