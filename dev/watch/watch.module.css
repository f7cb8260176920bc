.panel {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 288px;
  padding-block: 12px;
}

.case {
  position: relative;
  align-self: center;
  margin-bottom: 40px;
  padding: 14px;
  border: 4px solid #64748b;
  border-radius: 72px;
  background: #0b0f19;
  box-shadow: 0 18px 40px #0f172a40;
}

/* The Digital Crown and the side button. */
.case::before,
.case::after {
  content: '';
  position: absolute;
  left: calc(100% + 4px);
  border-radius: 0 5px 5px 0;
}

.case::before {
  top: 76px;
  width: 9px;
  height: 48px;
  background: repeating-linear-gradient(#64748b 0 3px, #475569 3px 5px);
}

.case::after {
  top: 164px;
  width: 4px;
  height: 80px;
  background: #64748b;
}

.display {
  width: 248px;
  height: 303px;
  overflow: hidden;
  border-radius: 54px;
  background: black;
  color: white;
  font-family: Inter_400Regular, sans-serif;
  user-select: none;
}

.screen {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
  overscroll-behavior: contain;
}

.statusBar,
.paperStatusBar {
  z-index: 1;
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  height: 32px;
  padding: 12px 18px 4px;
  box-sizing: content-box;
  font-family: Inter_600SemiBold, sans-serif;
  font-size: 17px;
  pointer-events: none;
}

.paperStatusBar .clock {
  padding: 1px 6px;
  margin-right: -6px;
  border-radius: 10px;
  background: white;
  color: #475569;
}

.barTitle,
.rowTitle,
.codeLabel,
.sideCodeLabel {
  overflow: hidden;
  font-family: Inter_600SemiBold, sans-serif;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.barTitle {
  flex: 1;
  color: #60a5fa;
}

.backButton,
.row,
.pagePill {
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.backButton:active,
.row:active,
.pagePill:active {
  opacity: 0.7;
}

.backButton {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  padding: 0;
  border-radius: 50%;
  background: #334155;
  pointer-events: auto;
}

.list,
.text {
  flex: 1;
  overflow-y: auto;
  scrollbar-width: none;
}

.list {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 0 8px 28px;
}

.row {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 11px 13px;
  border-radius: 16px;
  background: #1e293b;
  text-align: start;
}

.rowText {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.rowTitle {
  font-size: 18px;
}

.detail {
  margin: 0;
  color: #a3b1c6;
  font-size: 15px;
}

.message {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 0 30px 32px;
  text-align: center;
}

.messageText {
  margin: 0;
  font-family: Inter_600SemiBold, sans-serif;
  font-size: 20px;
  line-height: 25px;
}

.text {
  margin: 0;
  padding: 0 16px 36px;
  font-size: 19px;
  line-height: 26px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.code,
.page {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.code {
  background: white;
}

.codeLabel,
.sideCodeLabel {
  position: absolute;
  left: 50%;
  max-width: 190px;
  color: black;
  translate: -50%;
}

.codeLabel {
  bottom: 12px;
}

.sideCodeLabel {
  top: 52%;
  left: 18%;
  rotate: 90deg;
}

.page img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.pagePill {
  position: absolute;
  bottom: 8px;
  left: 50%;
  padding: 4px 12px;
  border-radius: 13px;
  background: #1e293b;
  font-size: 15px;
  translate: -50%;
}

/* Positioned against the case, so that the display does not clip them. */
.swipeButtons {
  position: absolute;
  top: calc(100% + 6px);
  left: 0;
  display: flex;
  justify-content: center;
  gap: 24px;
  width: 100%;
}
