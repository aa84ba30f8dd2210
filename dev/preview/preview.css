/* A phone keeps the layout of a covered screen. With display: none its list would measure 0 and mount every row. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
body.framed > div[style*='safe-area-inset'] {
  padding-top: 50px !important;
  padding-bottom: 30px !important;
}
body.framed * {
  scrollbar-width: none;
}
.preview {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 56px;
  padding: 16px;
  color: #2c2010;
  background: #e4dacb;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 56px);
  overflow: hidden;
  border: 12px solid #1a1108;
  border-radius: 56px;
  background: #1a1108;
  box-shadow: 0 24px 60px rgb(44 32 16 / 35%);
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.phone-island,
.phone-home-bar {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}
.phone-island {
  top: 11px;
  width: 110px;
  height: 30px;
  background: #000;
}
.phone-home-bar {
  bottom: 7px;
  width: 130px;
  height: 5px;
  background: #8a7d6e;
}
.panel {
  flex: 0 1 560px;
  max-height: calc(100vh - 32px);
  overflow: auto;
  box-sizing: border-box;
  padding: 24px;
  border-radius: 24px;
  background: #fffdf8;
}
.panel h1 {
  margin: 0;
  font:
    600 24px Georgia,
    serif;
}
.panel p {
  margin: 4px 0 16px;
  color: #6b5b4f;
}
.field {
  display: grid;
  grid-template-columns: 120px 1fr;
  align-items: baseline;
  padding: 10px 0;
  border-top: 1px solid #e5ded5;
}
.field > div {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.field button,
.field input {
  padding: 6px 12px;
  border: 1px solid #d3c7b4;
  border-radius: 18px;
  color: inherit;
  background: none;
  font: inherit;
}
.field button {
  cursor: pointer;
}
.field button[aria-pressed='true'] {
  border-color: #e2c36d;
  background: #feeab3;
}
