#root {
  flex-direction: column;
}
.dev {
  font:
    12px system-ui,
    sans-serif;
  color: #eee;
  background: #222;
}
.dev :is(button, select, input) {
  font: inherit;
  color: inherit;
  background: #3a3a3a;
  border: 0;
  border-radius: 3px;
  min-height: 24px;
  padding: 0 6px;
}
.dev [aria-pressed='true'] {
  color: #000;
  background: #ffd54a;
}
.bar {
  display: flex;
  flex: none;
  gap: 4px;
  padding: 3px;
  overflow-x: auto;
  white-space: nowrap;
  scrollbar-width: thin;
}
.picker {
  width: 480px;
  border: 0;
  border-radius: 8px;
  font-size: 14px;
  overflow-wrap: anywhere;
}
.picker :is(button, input) {
  min-height: 36px;
  margin: 2px;
}
.picker ul {
  max-height: 45vh;
  padding: 0;
  overflow: auto;
  list-style: none;
}
.picker :is(li button, input) {
  box-sizing: border-box;
  width: 98%;
  text-align: left;
}
