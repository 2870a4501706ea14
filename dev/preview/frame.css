@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/700.css';

:root {
  color-scheme: light dark;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: light-dark(#e2e8f0, #0d1117);
  font:
    14px/1.4 Roboto,
    sans-serif;
}

.phone {
  display: flex;
  flex-direction: column;
  width: 390px;
  height: 844px;
  max-height: calc(100dvh - 32px);
  overflow: hidden;
  border: 8px solid #1f2a30;
  border-radius: 44px;
}

iframe {
  flex: 1;
  min-height: 0;
  border: 0;
}

.status-bar {
  padding-left: 32px;
  background: #007b8e;
  color: #fff;
  font-weight: 700;
  line-height: 47px;
}

.home-bar {
  height: 34px;
  background: linear-gradient(currentColor 0 0) center 21px / 134px 5px
    no-repeat light-dark(#fff, #272d36);
}

aside {
  width: 280px;
  max-height: 100dvh;
  overflow: auto;
  overflow-wrap: anywhere;
}

aside h2 {
  margin: 20px 0 8px;
  font-size: 16px;
}

aside label {
  display: flex;
  justify-content: space-between;
  margin-bottom: 8px;
}

aside ul {
  padding-left: 16px;
}

@media (width < 760px) {
  .phone {
    width: 100%;
    height: 100%;
    max-height: none;
    border: 0;
    border-radius: 0;
  }

  aside,
  .status-bar,
  .home-bar {
    display: none;
  }
}
