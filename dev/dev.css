:root {
  color-scheme: light dark;
  --desk: light-dark(#e5e5ea, #2c2c2e);
  --card: light-dark(#fff, #1c1c1e);
  --page: light-dark(#f2f2f7, #000);
  --text: light-dark(#000, #fff);
  --grey: light-dark(#66666b, #a0a0a5);
  --blue: light-dark(#0168db, #3a93ff);
  --tint: light-dark(#e7f2ff, #192c40);
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

#root {
  position: relative;
  background: var(--page);
}
.dev-panel,
.system-sheet {
  box-sizing: border-box;
  padding: 16px;
  background: var(--card);
  color: var(--text);
  font:
    13px/1.45 Inter_400Regular,
    sans-serif;
}
:is(.dev-panel, .system-sheet) h2 {
  margin: 0;
  font:
    15px Inter_600SemiBold,
    sans-serif;
}
:is(.dev-panel, .system-sheet) p {
  margin: 0;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.buttons button {
  padding: 7px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--tint);
  color: var(--blue);
  font: inherit;
  cursor: pointer;
}

.system-sheet-scrim {
  position: absolute;
  inset: 0;
  z-index: 1;
  display: flex;
  align-items: flex-end;
  background: rgb(0 0 0 / 40%);
}
.system-sheet {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 100%;
  max-height: 88%;
  border-radius: 16px 16px 0 0;
}
.system-sheet small {
  float: right;
  color: var(--grey);
}
.system-sheet pre {
  margin: 0;
  padding: 12px;
  overflow: auto;
  border-radius: 10px;
  background: var(--page);
  font: inherit;
  white-space: pre-wrap;
}
.system-sheet button {
  flex: 1;
  min-height: 44px;
}
.page-preview {
  overflow: auto;
  text-align: center;
}
.page-preview iframe {
  box-sizing: border-box;
  width: 820px;
  height: 1123px;
  border: 2px solid var(--desk);
  background: #fff;
  color-scheme: light;
  zoom: 0.43;
}

.dev-panel {
  display: none;
}
.dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.dev-panel select {
  width: 150px;
  font: inherit;
}
.dev-panel h2:not(:first-child) {
  margin-top: 10px;
}

@media (max-width: 384px) {
  .page-preview iframe {
    zoom: 0.35;
  }
}

@media (min-width: 900px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: var(--desk);
  }
  body #root {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    overflow: clip;
    border: 8px solid #111;
    border-radius: 28px;
  }
  .dev-panel {
    display: grid;
    gap: 7px;
    width: 340px;
    max-height: calc(100vh - 24px);
    overflow: auto;
    border-radius: 12px;
  }
}
