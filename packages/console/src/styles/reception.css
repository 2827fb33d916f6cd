/* One column on a phone, where an open record takes the screen. */
.reception {
  display: grid;
  grid-template: auto minmax(20rem, 1fr) / minmax(0, 1fr);
  gap: min(1rem, 2.5vw);
  block-size: 100%;
  max-inline-size: 96rem;
  margin-inline: auto;
  padding: min(1rem, 2.5vw);
}
.no-record {
  display: none;
  border: 1px dashed var(--border);
  border-radius: var(--radius-tile);
}

.request {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  padding: min(1rem, 3vw);
}
.request-code {
  text-align: center;
}
.request-code h2 {
  font-size: 1rem;
}
.request-terms {
  display: flex;
  align-items: start;
  justify-content: space-between;
  gap: 0.25rem;
}
.screen-code {
  display: grid;
  aspect-ratio: 1;
}
.standing .state-view {
  margin-block: 0;
  padding: 0;
}

.inbox {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  padding: 0;
}
.inbox-head {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  padding: 0.75rem;
  border-block-end: 1px solid var(--border);
}
.inbox-head > * {
  flex: 1 1 14rem;
}
.search {
  position: relative;
  display: flex;
  align-items: center;
}
.search .lucide {
  position: absolute;
  inset-inline-start: 0.75rem;
  color: var(--muted);
  font-size: 0.875rem;
}
.search input[type='search'] {
  padding-inline-start: 2.375rem;
}
.inbox-scroller {
  flex: 1;
  overflow-y: auto;
  contain: strict;
}
.inbox-scroller ul {
  position: relative;
  padding: 0;
  list-style: none;
}
.inbox-scroller li {
  position: absolute;
  inset-inline: 0;
}
.inbox-row {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  inline-size: 100%;
  min-block-size: 4.25rem;
  padding: 0.5rem 0.75rem;
  border: 0;
  border-block-end: 1px solid var(--border);
  background: none;
  text-align: start;
  outline-offset: -3px;
  cursor: pointer;
}
.inbox-row:hover {
  background: var(--page);
}
.inbox-row:is([aria-current='true'], :active) {
  background: var(--accent-wash);
}
.inbox-row .code {
  padding: 0.625rem 0.5rem;
  border-radius: var(--radius-input);
  background: var(--group);
  color: var(--accent);
}
.inbox-row[aria-current='true'] .code {
  background: var(--accent-fill);
  color: var(--on-fill);
}
.inbox-row-text {
  display: grid;
  flex: 1;
  gap: 0.1875rem;
  min-inline-size: 0;
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.3;
}
.inbox-row-text bdi {
  justify-self: start;
}
.inbox-row[data-handled='true'] bdi {
  color: var(--muted);
  font-weight: 400;
}
.inbox-row[data-handled='true'][aria-current='false'] .code {
  background: var(--neutral-wash);
  color: var(--muted);
}
.inbox-row-marks {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem;
}
.inbox-row time {
  margin-inline-start: auto;
  font-weight: 400;
  font-variant-numeric: tabular-nums;
}

.record-panel {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow-y: auto;
}
.record-panel > .icon-only {
  position: absolute;
  inset-block-start: 0.375rem;
  inset-inline-end: 0.375rem;
}
.record-panel .record-head {
  padding-inline-end: 2rem;
}

.dialog > .kiosk {
  display: flex;
  flex: 1 0 auto;
  flex-wrap: wrap;
  place-content: center;
  align-items: center;
  gap: 1.5rem 4vw;
}
.kiosk .screen-code {
  inline-size: min(100%, 76dvh);
}
.kiosk > .stack {
  flex: 0 1 26rem;
}
.kiosk h3 {
  font-size: clamp(1.5rem, 3.5vw, 2.75rem);
}
.kiosk p {
  font-size: clamp(0.875rem, 1.5vw, 1.25rem);
}
.kiosk span[lang] {
  display: block;
}
.kiosk [lang='en'] {
  margin-block-start: 0.375rem;
  color: var(--muted);
  font-weight: 400;
}

@media (width < 42rem) {
  .request-code,
  .reception[data-record-open='true'] > :is(.request, .standing, .inbox) {
    display: none;
  }
  .request-terms .caption:first-child {
    display: none;
  }
  .record-panel {
    grid-row: 1 / -1;
  }
  .request > .actions .button {
    flex: 1 1 7rem;
    flex-direction: column;
    gap: 0.25rem;
    padding-block: 0.5rem;
    padding-inline: 0.5rem;
    font-size: 0.875rem;
  }
}
@media (width >= 42rem) {
  .reception {
    grid-template: minmax(20rem, 1fr) / 17.5rem minmax(0, 1fr);
  }
  .request,
  .standing {
    overflow-y: auto;
  }
}
@media (42rem <= width < 72rem) {
  .reception[data-record-open='true'] {
    grid-template-columns: minmax(17.5rem, 2fr) minmax(0, 3fr);
  }
  .reception[data-record-open='true'] > :is(.request, .standing) {
    display: none;
  }
}
@media (width >= 72rem) {
  .reception {
    grid-template-columns: 18.5rem minmax(20rem, 2fr) minmax(0, 3fr);
  }
  .no-record {
    display: flex;
  }
}
