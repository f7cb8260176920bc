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
  border-radius: 25% / 21%;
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
  top: 23%;
  width: 9px;
  height: 48px;
  background: repeating-linear-gradient(#64748b 0 3px, #475569 3px 5px);
}

.case::after {
  top: 50%;
  width: 4px;
  height: 24%;
  background: #64748b;
}

.display {
  overflow: hidden;
  border-radius: 22% / 18%;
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
.whiteStatusBar {
  z-index: 1;
  display: flex;
  flex: none;
  align-items: center;
  height: 32px;
  padding: 12px 22px 2px;
  box-sizing: content-box;
  color: #60a5fa;
  font-family: Inter_600SemiBold, sans-serif;
  font-size: 17px;
}

.statusBar .clock {
  color: white;
}

/* Small enough to leave the middle of the screen to a rotated barcode. */
.whiteStatusBar {
  color: #475569;
  font-size: 15px;
}

.fittedLine {
  display: block;
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.barTitle {
  flex: 1;
  margin-right: 6px;
}

.display button {
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.display button:active {
  opacity: 0.7;
}

.backButton {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: flex-end;
  width: 32px;
  height: 32px;
  margin: 0 -2px 0 -16px;
  padding: 0;
  background: none;
}

.list {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 6px;
  padding: 0 8px 28px;
  overflow-y: auto;
  scrollbar-width: none;
}

.row,
.card,
.emptyCard {
  display: flex;
  flex: none;
  padding: 11px 13px;
  border-radius: 16px;
  background: #1e293b;
  text-align: start;
}

.row {
  align-items: center;
  gap: 10px;
  min-height: 46px;
}

.card,
.emptyCard {
  flex-direction: column;
  justify-content: center;
  gap: 1px;
  min-height: 88px;
}

.card {
  background: linear-gradient(135deg, #1d4ed8, #0f2a6b);
}

.cardHeading {
  font-family: Inter_600SemiBold, sans-serif;
  font-size: 14px;
}

.cardDetail {
  font-size: 15px;
}

.route {
  display: flex;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  font-family: Inter_700Bold, sans-serif;
  font-size: 26px;
}

.rowText {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.rowTitle {
  display: -webkit-box;
  overflow: hidden;
  font-family: Inter_600SemiBold, sans-serif;
  font-size: 17px;
  line-height: 22px;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.row .rowTitle {
  -webkit-line-clamp: 3;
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
  padding: 0 8% 10%;
  text-align: center;
}

.messageText {
  margin: 0;
  font-family: Inter_600SemiBold, sans-serif;
  font-size: 20px;
  line-height: 25px;
}

.face {
  display: flex;
  flex-direction: column;
  padding: 20px 8px 0;
}

.faceDate,
.faceTime {
  padding-inline: 12px;
}

.faceDate {
  color: #f87171;
  font-family: Inter_600SemiBold, sans-serif;
  font-size: 18px;
  text-transform: uppercase;
}

.faceTime {
  margin-bottom: 12px;
  font-size: 58px;
  line-height: 72px;
}

.otherWidget {
  height: 50px;
  margin: 6px 12px 0;
  border-radius: 16px;
  background: #1e293b;
}

/* Positioned against the case, so that the display does not clip them. */
.swipeButtons,
.faceButton {
  position: absolute;
  top: calc(100% + 6px);
  left: 50%;
  display: flex;
  gap: 76px;
  translate: -50%;
}
