@import '../fonts.css';

:root {
  --accent: #4c6de8;
  --accent-text: #93a8f2;
  --border: #2a2e45;
  --danger: #ed6b80;
  --secondary-text: #a3adbd;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #0b0b14;
  color: #fff;
  font:
    13px/1.4 Montserrat-Medium,
    sans-serif;
}
main {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 20px;
}
aside {
  flex: 0 1 840px;
  min-width: 340px;
}
header {
  margin-bottom: 14px;
}
h1 {
  margin: 0;
  font: 22px/1.4 Montserrat-Bold;
}
h2 {
  margin: 0 0 4px;
  font: 15px/1.4 Montserrat-SemiBold;
}
p {
  margin: 0 0 6px;
  color: var(--secondary-text);
  font-size: 12px;
}
small {
  color: var(--secondary-text);
  font-size: 12px;
}

.phone {
  position: sticky;
  top: 20px;
  box-sizing: content-box;
  flex: none;
  width: 390px;
  height: clamp(560px, 100vh - 56px, 844px);
  border: 8px solid #000;
  border-radius: 48px;
  background: #1a1a2e;
  box-shadow:
    0 0 0 2px #3a3f58,
    0 24px 80px #4c6de826;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
  gap: 0 14px;
}
section {
  margin-bottom: 14px;
  padding: 14px 16px 10px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: #141526;
}

.row {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 31px;
  padding: 2px 0;
}
.row + .row {
  border-top: 1px solid #ffffff0d;
}
.row > span {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.actions {
  display: flex;
  gap: 8px;
  margin: 8px 0 6px;
}
.actions button {
  flex: 1;
  padding-block: 8px;
}

button {
  padding: 3px 10px;
  border: 1px solid #3b4262;
  border-radius: 8px;
  background: none;
  color: inherit;
  font: 12px/1.4 Montserrat-SemiBold;
  cursor: pointer;
}
button:enabled:hover {
  filter: brightness(1.25);
}
button:disabled {
  opacity: 0.4;
  cursor: default;
}
button.primary,
button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: #fff;
}
button.danger {
  border-color: #ed6b8066;
  color: var(--danger);
}
button.copy {
  padding-inline: 4px;
  border-color: transparent;
  color: var(--accent-text);
  font-family: ui-monospace, monospace;
  cursor: copy;
}

.choice {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: #0b0b14;
}
.choice [aria-pressed='false'] {
  border-color: transparent;
  color: var(--secondary-text);
}

.error {
  margin: 0;
  padding: 10px;
  background: #c62828;
  color: #fff;
  text-align: center;
}

.sending {
  position: fixed;
  top: 20px;
  right: 20px;
  padding: 6px 14px;
  border-radius: 8px;
  background: var(--accent);
  color: #fff;
}

[popover] {
  padding: 8px 8px 20px;
  border: 0;
  border-radius: 16px;
  background: #fff;
  color: #141938;
  font-size: 16px;
  text-align: center;
}
[popover]::backdrop {
  background: #000000b3;
}
