/* Colour roles, from Tailwind's slate, gray, indigo, red, amber and emerald scales. */
:root {
  color-scheme: light dark;
  --page: light-dark(#f8fafc, #111827);
  --surface: light-dark(#fff, #1f2937);
  --border: light-dark(#e2e8f0, #374151);
  --text: light-dark(#0f172a, #f8fafc);
  --muted: light-dark(#475569, #cbd5e1);
  --accent: light-dark(#4338ca, #c7d2fe);
  --accent-fill: #4f46e5;
  --accent-fill-pressed: #4338ca;
  --on-fill: #fff;
  --accent-wash: light-dark(#eef2ff, #282f55);
  --group: light-dark(#e0e7ff, #312e81);
  --group-active: light-dark(#c7d2fe, #4338ca);
  --input: light-dark(#6366f114, #818cf81f);
  --input-edge: light-dark(#8085c4, #7c83b8);
  --neutral-wash: light-dark(#f1f5f9, #374151);
  --danger: light-dark(#b91c1c, #fca5a5);
  --danger-wash: light-dark(#fef2f2, #451a1f);
  --danger-fill: #b91c1c;
  --warning: light-dark(#92400e, #fcd34d);
  --warning-wash: light-dark(#fffbeb, #3d2a10);
  --success: light-dark(#047857, #6ee7b7);
  --success-wash: light-dark(#ecfdf5, #0b3b30);
  --shadow: 0 12px 40px #0f172a40;
  --radius-input: 8px;
  --radius-tile: 10px;
  --radius-group: 16px;
  --target: 2.75rem;
  --mono: ui-monospace, 'SF Mono', Menlo, Consolas, 'Liberation Mono', monospace;
}
:root[data-theme='light'] {
  color-scheme: light;
}
:root[data-theme='dark'] {
  color-scheme: dark;
}

*,
::before,
::after {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}
h1,
h2,
h3,
p,
dl,
dd,
ul,
ol,
pre,
fieldset {
  margin: 0;
}
h1,
h2,
h3 {
  font-weight: 650;
  line-height: 1.25;
  letter-spacing: -0.01em;
}
h1 {
  font-size: 1.375rem;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
}
strong {
  font-weight: 600;
}
a {
  color: var(--accent);
}
button,
input,
select {
  font: inherit;
  color: inherit;
}
fieldset {
  min-inline-size: 0;
  padding: 0;
  border: 0;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
[tabindex='-1']:is(h1, h2):focus {
  outline: none;
}
.lucide {
  flex: none;
  inline-size: 1.25em;
  block-size: 1.25em;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 1rem;
}
.stack.tight {
  gap: 0.375rem;
}
.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem 1rem;
}
.spread > :first-child {
  flex: 1 1 12rem;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.actions > * {
  flex: 1 1 auto;
}
.muted {
  color: var(--muted);
  font-size: 0.875rem;
}
.caption {
  color: var(--muted);
  font-size: 0.75rem;
}
.visually-hidden {
  position: absolute;
  inline-size: 1px;
  block-size: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *:not(.spinner) {
    animation: none !important;
    transition: none !important;
  }
}
