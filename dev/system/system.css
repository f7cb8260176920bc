dialog {
  box-sizing: border-box;
  padding: 0;
  border: 0;
  outline: 0;
  color: light-dark(#0f172a, #f8fafc);
  background: light-dark(#ffffff, #1e293b);
  font: 15px/1.4 Inter_400Regular;
  text-align: center;
}

dialog::backdrop {
  background: #0f172a8c;
}

dialog h1,
dialog strong,
dialog button {
  margin: 0;
  font: 16px/1.35 Inter_600SemiBold;
}

dialog button {
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  color: light-dark(#1d4ed8, #93c5fd);
  background: none;
  cursor: pointer;
}

dialog button:active,
dialog button:disabled {
  opacity: 0.5;
}

dialog p {
  margin: 0;
  color: light-dark(#475569, #a3b1c6);
}

dialog header {
  display: grid;
  grid-template-columns: 88px minmax(0, 1fr) 88px;
  align-items: center;
  overflow-wrap: anywhere;
}

.system-alert {
  display: grid;
  gap: 6px;
  width: 280px;
  padding: 20px 20px 0;
  border-radius: 20px;
}

.system-alert footer {
  display: grid;
  grid-template-columns: 1fr 1fr;
  margin: 12px -20px 0;
  border-top: 1px solid light-dark(#e2e8f0, #334155);
}

.system-browser,
.system-scanner {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  max-height: none;
  margin: auto 0 0;
}

.system-browser {
  height: 92%;
  border-radius: 20px 20px 0 0;
}

.system-browser main {
  display: grid;
  flex: 1;
  gap: 12px;
  place-content: center;
  justify-items: center;
  padding: 32px;
  border-top: 1px solid light-dark(#e2e8f0, #334155);
  overflow-wrap: anywhere;
}

.system-scanner {
  height: 100%;
  padding: var(--inset-top, 0) 0 var(--inset-bottom, 12px);
  color-scheme: dark;
  background: #000000;
}

.system-scanner main {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: 0;
  padding: 32px;
  background: radial-gradient(#6b5a48, #2e261e);
}

.system-scanner main img {
  max-width: 100%;
  max-height: 100%;
  outline: 3px solid #3b82f6;
  box-shadow: 0 12px 32px #00000099;
  rotate: -2deg;
}

.system-scanner ol {
  display: flex;
  gap: 8px;
  height: 56px;
  margin: 12px 16px;
  padding: 0;
  overflow-x: auto;
  list-style: none;
}

.system-scanner ol img {
  height: 56px;
  border-radius: 4px;
}

.system-scanner footer {
  display: grid;
  grid-template-columns: 1fr 72px 1fr;
}

.system-scanner .shutter {
  grid-column: 2;
  height: 72px;
  border: 4px solid #ffffff;
  border-radius: 50%;
  background: #ffffff;
  box-shadow: inset 0 0 0 3px #000000;
}

.system-notifications {
  position: fixed;
  inset: calc(var(--inset-top, 0px) + 8px) 8px auto;
  z-index: 1;
  display: grid;
  gap: 8px;
}

.system-notifications section {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 48px;
  border-radius: 20px;
  background: #334155;
  box-shadow: 0 8px 24px #0f172a59;
}

.system-notifications button {
  display: grid;
  padding: 12px 0 12px 16px;
  border: 0;
  color: #f8fafc;
  background: none;
  font: 15px/1.35 Inter_400Regular;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.system-notifications button + button {
  place-content: center;
  padding: 0;
  font-size: 22px;
}

.system-notifications strong {
  font: 15px/1.35 Inter_600SemiBold;
}
