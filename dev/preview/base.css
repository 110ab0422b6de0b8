@font-face {
  font-family: Pretendard-Medium;
  src: url('../../src/assets/fonts/Pretendard-Medium.otf');
}

@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../../src/assets/fonts/Pretendard-SemiBold.otf');
}

@font-face {
  font-family: Pretendard-Bold;
  src: url('../../src/assets/fonts/Pretendard-Bold.otf');
}

@font-face {
  font-family: Pretendard-ExtraBold;
  src: url('../../src/assets/fonts/Pretendard-ExtraBold.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  font-family: Pretendard-Medium, sans-serif;
  -webkit-font-smoothing: antialiased;
}
