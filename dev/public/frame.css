:root {
  color-scheme: light dark;
  --panel: light-dark(#ffffff, #1a2027);
  --well: light-dark(#f3f4f6, #262e37);
  --rule: light-dark(#e0e0e0, #2f3843);
  --ink: light-dark(#1a1a1a, #f1f5f9);
  --muted: light-dark(#666d7a, #9ca3af);
  --edge: light-dark(#858c99, #737d8a);
  --good: light-dark(#2e7d32, #81c784);
  --good-tint: light-dark(#e8f5e8, #16301d);
  --info: light-dark(#1565c0, #64b5f6);
  --info-tint: light-dark(#e3f2fd, #122a40);
}

body {
  display: flex;
  height: 100vh;
  margin: 0;
  background: var(--well);
  color: var(--ink);
  font: 14px/20px system-ui, sans-serif;
}

#stage {
  position: relative;
  flex: 1;
  overflow: hidden;
}

#phone {
  position: absolute;
  top: 50%;
  left: 50%;
  border: 10px solid #0b0d10;
  border-radius: 28px;
  background: var(--panel);
  box-shadow: 0 12px 40px #00000040;
}

aside {
  width: 340px;
  padding: 20px;
  overflow-y: auto;
  border-left: 1px solid var(--rule);
  background: var(--panel);
}

h1 {
  margin: 0 0 14px;
  font-size: 17px;
}

h2 {
  margin: 0;
  color: var(--muted);
  font-size: 11px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

p,
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

section,
#speech-controls {
  display: grid;
  gap: 8px;
}

section {
  padding: 12px 0 16px;
  border-top: 1px solid var(--rule);
}

code {
  white-space: nowrap;
}

label {
  display: flex;
  align-items: center;
  gap: 4px;
  accent-color: var(--ink);
}

button,
select,
#speak-text {
  flex: auto;
  box-sizing: border-box;
  height: 36px;
  padding: 0 8px;
  border: 1px solid var(--edge);
  border-radius: 8px;
  background: var(--panel);
  color: inherit;
  font: inherit;
  font-size: 13px;
}

button {
  border: 0;
  background: var(--well);
  font-weight: 600;
  cursor: pointer;
}

button.primary {
  background: var(--ink);
  color: var(--panel);
}

button:active {
  opacity: 0.8;
}

:is(button, select, input):disabled {
  opacity: 0.5;
  cursor: default;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.help {
  color: var(--muted);
  font-size: 13px;
  line-height: 18px;
}

.badge {
  padding: 2px 10px;
  border-radius: 20px;
  background: var(--well);
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;
}

.badge.active {
  background: var(--good-tint);
  color: var(--good);
}

#panel-message:not(:empty) {
  margin-bottom: 14px;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--info-tint);
  color: var(--info);
  font-size: 13px;
}
