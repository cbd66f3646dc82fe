.customer-phone {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  width: min(1280px, 100% - 32px);
  margin: 24px auto;
}
.customer-phone h2 {
  font-size: 1.25rem;
}
.customer-phone h3 {
  font-size: 1.0625rem;
}
.customer-phone form {
  gap: 8px;
}
.customer-phone textarea {
  padding: 12px 16px;
  resize: vertical;
}
.identity,
.panels {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  gap: 16px;
}
.panel {
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  height: max(640px, 100vh - 260px);
}
.placeholder {
  margin: auto;
  text-align: center;
}
/* column-reverse keeps the scroll position at the newest text. */
.thread {
  display: flex;
  flex-direction: column-reverse;
  overflow-y: auto;
}
.thread ol {
  display: grid;
  gap: 4px;
  padding: 0;
  list-style: none;
}
.bubble {
  justify-self: start;
  max-width: 80%;
  padding: 8px 12px;
  border-radius: 18px;
  background: var(--fill);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.bubble.own {
  justify-self: end;
  background: var(--accent);
  color: var(--onAccent);
}
.bubble a {
  color: inherit;
}
.file-link {
  display: block;
}
.file-link img {
  max-width: 100%;
  max-height: 200px;
  border-radius: 12px;
}
.mailbox {
  display: flex;
  flex-direction: column;
  gap: 12px;
  overflow-y: auto;
}
.mail {
  display: grid;
  gap: 4px;
  padding: 0 16px 12px;
  border: 1px solid var(--separator);
  border-radius: 12px;
  font-size: 0.9375rem;
  overflow-wrap: anywhere;
}
.mail iframe {
  width: 100%;
  height: 320px;
  border: 0;
  border-radius: 8px;
  background: white;
}
.mail-text {
  white-space: pre-wrap;
}
.text-button {
  padding: 0;
  background: none;
  color: var(--accent);
}
.form-actions {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}
.form-actions button {
  flex: none;
}
.file-picker {
  position: relative;
  padding: 12px 0;
  color: var(--accent);
  cursor: pointer;
  overflow-wrap: anywhere;
}
.file-picker input {
  position: absolute;
  inset: 0;
  opacity: 0;
  cursor: pointer;
}
.file-picker:has(:focus-visible) {
  outline: 2px solid var(--accent);
}
.call-display {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.call-summary {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin: auto 0;
  text-align: center;
  overflow-wrap: anywhere;
}
.call-name {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.2;
}
.digits {
  color: var(--text);
  letter-spacing: 0.1em;
}
.bubble small {
  display: block;
  text-align: right;
}
.call-controls,
.ring-actions {
  display: grid;
  gap: 8px 16px;
}
.ring-actions {
  grid-template-columns: 1fr 1fr;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 400;
  cursor: pointer;
}
.checkbox input {
  width: 20px;
  accent-color: var(--accent);
}
