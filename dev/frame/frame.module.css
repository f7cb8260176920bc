.hostPage {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 24px 32px;
  align-items: safe center;
  justify-content: safe center;
  padding: 0 24px;
  overflow: auto;
  color: light-dark(#0f172a, #f8fafc);
  background: light-dark(#dbe3ee, #020617);
  font: 13px/1.4 Inter_400Regular;
}

.phone {
  flex: none;
  width: calc(410px * var(--scale));
  height: calc(864px * var(--scale));
  overflow: clip;
}

.phone iframe {
  width: 390px;
  height: 844px;
  border: 10px solid light-dark(#0f172a, #334155);
  border-radius: 56px;
  transform: scale(var(--scale));
  transform-origin: top left;
}

.controls {
  display: grid;
  flex: none;
  gap: 10px;
  width: 280px;
  padding: 20px;
  border-radius: 20px;
  background: light-dark(#ffffff, #0f172a);
}

.controls header {
  display: flex;
  gap: 12px;
  align-items: center;
}

.controls h1 {
  margin: 0;
  font: 17px Inter_700Bold;
}

.controls p {
  margin: 0 0 4px;
  color: light-dark(#475569, #a3b1c6);
}

.systemBars {
  position: fixed;
  inset: 0;
  pointer-events: none;
}

.statusBar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: var(--inset-top);
  font: 16px Inter_600SemiBold;
}

.statusBar span {
  display: flex;
  gap: 4px;
}

.cameraCutout {
  width: 108px;
  height: 30px;
  border-radius: 15px;
  background: #000000;
}

.homeIndicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.otherTabNotice {
  flex: 1;
  align-content: end;
  padding: 0 40px 30vh;
  font: 15px/1.5 system-ui;
  text-align: center;
}

/* The delay keeps the text from flashing when the lock is free. */
.otherTabNotice p {
  animation: appear 0s 2s backwards;
}

@keyframes appear {
  from {
    visibility: hidden;
  }
}
