body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 100vh;
  margin: 0;
  background: #0b0b0d;
  color: #adb1b8;
  font: 14px Inter-Medium;
  color-scheme: dark;
}
iframe {
  width: min(390px, 100vw);
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 22px;
  box-shadow: 0 0 0 6px #2b2c31;
  background: #16171a;
}
aside {
  display: grid;
  gap: 10px;
  width: 240px;
}
h1 {
  margin: 0;
  font: 11px Inter-SemiBold;
  letter-spacing: 0.7px;
  text-transform: uppercase;
}
button,
label {
  padding: 12px 14px;
  border: 1px solid #2b2c31;
  border-radius: 8px;
  background: #1d1e22;
  color: #f2f3f5;
  font: inherit;
  text-align: left;
  cursor: pointer;
  accent-color: #0ecb81;
}
button:active {
  opacity: 0.6;
}
label + h1 {
  margin-top: 14px;
}
code {
  color: #f2f3f5;
  font: inherit;
  user-select: all;
}
