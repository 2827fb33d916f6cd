.info {
  --tone: var(--accent);
  --tone-wash: var(--accent-wash);
}
.success {
  --tone: var(--success);
  --tone-wash: var(--success-wash);
}
.warning {
  --tone: var(--warning);
  --tone-wash: var(--warning-wash);
}
.danger {
  --tone: var(--danger);
  --tone-wash: var(--danger-wash);
}
.neutral {
  --tone: var(--muted);
  --tone-wash: var(--neutral-wash);
}

.card {
  padding: min(1.25rem, 5vw);
  border: 1px solid var(--border);
  border-radius: var(--radius-tile);
  background: var(--surface);
}
.card-page {
  max-inline-size: 34rem;
  margin-inline: auto;
  padding: clamp(0.5rem, 6vh - 2rem, 3rem) min(1rem, 3vw) 2rem;
}
.card-page > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding-block: 0.5rem 1rem;
}
.card-page > .card {
  padding: min(1.75rem, 5vw);
  border-radius: var(--radius-group);
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-inline-size: 0;
  font-weight: 650;
}
.brand-mark {
  display: grid;
  flex: none;
  place-items: center;
  inline-size: 2.25rem;
  block-size: 2.25rem;
  border-radius: var(--radius-tile);
  background: var(--accent-fill);
  color: var(--on-fill);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-block-size: var(--target);
  min-inline-size: var(--target);
  padding: 0.375rem 0.875rem;
  border: 1px solid transparent;
  border-radius: var(--radius-input);
  background: none;
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  background: var(--accent-fill);
  color: var(--on-fill);
}
.button.primary:hover {
  background: var(--accent-fill-pressed);
}
.button.secondary {
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
}
.button.quiet {
  color: var(--accent);
}
.button:is(.secondary, .quiet):hover {
  background: var(--accent-wash);
}
.button.danger {
  background: var(--danger-fill);
  color: var(--on-fill);
}
.button.icon-only {
  flex: none;
  padding: 0;
}
.button:active {
  filter: brightness(0.92);
}
.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}
.button[aria-disabled] {
  cursor: progress;
}
.spinner {
  animation: turn 0.9s linear infinite;
}
@keyframes turn {
  to {
    rotate: 1turn;
  }
}

.field {
  display: flex;
  flex-direction: column;
  min-inline-size: 0;
}
.field label,
legend {
  padding: 0;
  margin-block-end: 0.375rem;
  font-size: 0.875rem;
  font-weight: 600;
}
.field > p:not(:empty) {
  margin-block-start: 0.375rem;
}
input:not([type='checkbox']),
select {
  inline-size: 100%;
  min-block-size: var(--target);
  padding-inline: 0.75rem;
  border: 1px solid var(--input-edge);
  border-radius: var(--radius-input);
  background: var(--input);
}
option {
  background: var(--surface);
}
::placeholder {
  color: var(--muted);
}
input[aria-invalid='true'] {
  border-color: var(--danger);
}
.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}
.group {
  overflow: hidden;
  border-radius: var(--radius-group);
  background: var(--accent-wash);
}
.check-row {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-block-size: var(--target);
  padding-block: 0.375rem;
  cursor: pointer;
}
.group .check-row {
  padding-inline: 1rem;
}
.group .check-row + .check-row {
  border-block-start: 1px solid var(--group);
}
.check-row input {
  flex: none;
  inline-size: 1.25rem;
  block-size: 1.25rem;
  margin: 0;
  accent-color: var(--accent-fill);
}
.check-row span span {
  display: block;
}

.notice {
  display: flex;
  gap: 0.625rem;
  padding: 0.75rem 0.875rem;
  border-radius: var(--radius-tile);
  background: var(--tone-wash);
  font-size: 0.875rem;
}
.notice > .lucide {
  margin-block-start: 0.1em;
  color: var(--tone);
}
.notice > div {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.25rem;
  min-inline-size: 0;
}
.notice strong {
  color: var(--tone);
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  padding: 0.125rem 0.5rem;
  border-radius: 1rem;
  background: var(--tone-wash);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
}

.state-view {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 0.875rem;
  max-inline-size: 24rem;
  margin: auto;
  padding: 1.5rem 0.5rem;
  text-align: center;
}
.state-title {
  margin-block-end: 0.25rem;
  font-size: 1.0625rem;
  font-weight: 650;
}
.emblem {
  display: grid;
  flex: none;
  place-items: center;
  inline-size: 3.5rem;
  block-size: 3.5rem;
  border-radius: 50%;
  background: var(--tone-wash);
  color: var(--tone);
  font-size: 1.25rem;
}
.qr {
  display: block;
  inline-size: 100%;
  aspect-ratio: 1;
  border-radius: var(--radius-input);
}

.dialog {
  inline-size: 32rem;
  max-inline-size: 100%;
  max-block-size: 94dvh;
  padding: 0.75rem min(1.5rem, 5vw) max(1.5rem, env(safe-area-inset-bottom));
  border: 1px solid var(--border);
  border-radius: var(--radius-group);
  background: var(--surface);
  color: var(--text);
  box-shadow: var(--shadow);
  text-align: start;
}
.dialog[open] {
  display: flex;
  flex-direction: column;
  gap: 1rem;
}
.dialog > * {
  flex: none;
}
.dialog::backdrop {
  background: #0f172a99;
}
.dialog.wide {
  inline-size: 52rem;
}
.dialog.full {
  inline-size: 100%;
  block-size: 100dvh;
  max-block-size: none;
  border: 0;
  border-radius: 0;
}
.dialog-head {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  margin-block-end: -0.5rem;
  margin-inline-end: -0.75rem;
}
@media (width < 40rem) {
  .dialog {
    margin-block-end: 0;
    border-end-start-radius: 0;
    border-end-end-radius: 0;
  }
}

.toasts {
  position: fixed;
  inset: 1rem 1rem auto;
  z-index: 2;
  display: flex;
  justify-content: center;
  pointer-events: none;
}
.toast {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  padding: 0.625rem 1.125rem;
  border: 1px solid var(--border);
  border-radius: 1.5rem;
  background: var(--surface);
  box-shadow: var(--shadow);
  font-size: 0.875rem;
  font-weight: 500;
}
.toast .lucide {
  color: var(--tone);
}
.offline-bar {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  padding: 0.5rem 1rem;
  background: var(--danger-fill);
  color: var(--on-fill);
  font-size: 0.875rem;
  font-weight: 600;
}
