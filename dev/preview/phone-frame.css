.preview {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 32px;
  padding: 20px;
  overflow: auto;
  background: #e6e5ee;
  color: #1b1a25;
  font:
    14px/1.5 system-ui,
    sans-serif;
}
.preview iframe {
  flex: none;
  box-sizing: content-box;
  max-height: calc(100vh - 56px);
  border: 8px solid #1b1a25;
  border-radius: 32px;
}
.preview aside {
  width: 380px;
  overflow-y: auto;
}
.preview h2 {
  margin: 14px 0 4px;
  font-size: 14px;
}
.preview button {
  margin: 2px;
  padding: 6px 12px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  font: inherit;
  cursor: pointer;
}
.preview .message {
  display: block;
  width: 100%;
  margin: 4px 0;
  text-align: start;
  white-space: pre-line;
}

/* A phone draws no focus ring around a text field. */
input {
  outline: none;
}

/* react-native-web draws a small switch with a teal thumb. This gives it the proportions of a phone's. */
div:has(> [role='switch']) {
  width: 50px !important;
  height: 30px !important;
}
div:has(> [role='switch']) > :nth-child(1) {
  height: 100% !important;
  border-radius: 15px !important;
}
div:has(> [role='switch']) > :nth-child(2) {
  inset: 3px 3px auto auto !important;
  position: absolute !important;
  width: 24px !important;
  height: 24px !important;
  margin: 0 !important;
  background: #fff !important;
}
div:has(> [role='switch']:checked) > :nth-child(2) {
  right: 23px !important;
}

/* On a phone, TrueSheet adds the bottom inset to an `auto` detent. Its web version measures the content alone. */
[data-vaul-auto-size-wrapper] {
  padding-bottom: env(safe-area-inset-bottom);
}

/* With `hidden`, scrolling a control into view during the sheet's animation shifts the whole sheet up the window. */
[data-vaul-detached-wrapper] {
  overflow: clip !important;
}
