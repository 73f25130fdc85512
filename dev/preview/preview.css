@font-face {
  font-family: Pretendard-Regular;
  src: url('../../assets/fonts/Pretendard-Regular.otf');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../../assets/fonts/Pretendard-SemiBold.otf');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('../../assets/fonts/Pretendard-Bold.otf');
}

:root {
  color-scheme: light dark;
  -webkit-tap-highlight-color: transparent;
  text-rendering: geometricPrecision;
}
body {
  margin: 0;
  overflow: clip;
  background: light-dark(#dcdce1, #111);
}
#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
}

.phone {
  display: flex;
  flex: none;
  overflow: clip;
  user-select: none;
  word-break: keep-all;
}
.phone * {
  scrollbar-width: none;
  text-rendering: inherit;
}
.phone :is(input, textarea, [tabindex='-1']) {
  outline: none;
}
.phone textarea {
  field-sizing: content;
}
.framed {
  border-radius: 40px;
}

/* gesture-handler disables touch scrolling on its views. On a phone, a swipe that starts on a block scrolls. */
[data-testid='long-press-surface'],
:has(> [data-testid='long-press-surface']) {
  touch-action: pan-y !important;
}

.panel {
  width: 300px;
  max-height: 100dvh;
  overflow: auto;
  font: 14px/1.5 Pretendard-Regular;
}
.panel h2 {
  margin: 20px 0 6px;
  font: 15px Pretendard-Bold;
}
.panel label {
  display: block;
}
.panel ul {
  padding: 0;
  list-style: none;
}
.panel :is(a, button) {
  display: inline-block;
  margin: 0 6px 6px 0;
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#fff, #3c3c3c);
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}
.panel button:disabled {
  opacity: 0.5;
}
