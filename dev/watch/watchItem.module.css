.text,
.page {
  flex: 1;
  overflow: auto;
  scrollbar-width: none;
}

.text {
  padding: 2px 18px 36px;
  font-size: 19px;
  line-height: 26px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.text p {
  margin: 0 0 10px;
}

.text .pageHeading {
  margin-bottom: 2px;
  color: #a3b1c6;
  font-family: Inter_600SemiBold, sans-serif;
  font-size: 15px;
}

.marker {
  color: #60a5fa;
  font-family: Inter_700Bold, sans-serif;
}

.page {
  padding-bottom: 30px;
  font-size: 17px;
}

.page img {
  display: block;
  width: 100%;
}

.contentsButton {
  display: block;
  width: calc(100% - 32px);
  height: 48px;
  margin: 8px 16px 0;
  border-radius: 24px;
  background: #1e293b;
}

.code {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  background: white;
}

.caption,
.sideCaption {
  position: absolute;
  width: 72%;
  color: black;
  font-size: 14px;
  line-height: 19px;
  text-align: center;
}

.caption {
  bottom: 2.5%;
  left: 14%;
}

.sideCaption {
  top: 56%;
  left: 18%;
  rotate: 90deg;
  translate: -50% -50%;
}

.caption span:first-child,
.sideCaption span:first-child {
  font-family: Inter_600SemiBold, sans-serif;
  font-size: 16px;
}
