#root {
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #dde0e6;
  color: #111114;
  font: 14px/1.5 Inter-Regular;
}

#root > iframe {
  width: 390px;
  height: min(844px, 100% - 48px);
  border: 0;
  border-radius: 28px;
  box-shadow: 0 16px 48px rgb(0 0 0 / 20%);
}

aside {
  display: grid;
  gap: 12px;
  width: 260px;
}

aside :is(h1, p) {
  margin: 0;
}

aside h1 {
  font: 26px FamiljenGrotesk-Bold;
}

aside :is(code, output) {
  display: block;
  overflow-wrap: anywhere;
}
