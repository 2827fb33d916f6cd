.desk {
  display: grid;
  grid-template: 'bar' auto 'warning' auto 'main' minmax(0, 1fr) 'tabs' auto / minmax(0, 1fr);
  block-size: 100dvh;
}
.desk-bar {
  display: flex;
  grid-area: bar;
  align-items: center;
  padding-block: 0.5rem;
  padding-inline: min(1rem, 3vw) 0.5rem;
  border-block-end: 1px solid var(--border);
  background: var(--surface);
}
.desk-bar .brand {
  margin-inline-end: auto;
}
.desk-bar .button {
  flex: none;
}
.desk-name {
  min-inline-size: 0;
  line-height: 1.25;
}
.desk-name > * {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.desk-name .caption {
  font-weight: 400;
}
.desk-name .lucide {
  margin-inline-end: 0.25rem;
  color: var(--success);
  vertical-align: -0.25em;
}
.desk-warning {
  grid-area: warning;
}
.desk > main {
  position: relative;
  grid-area: main;
  overflow-y: auto;
}
.desk-tabs {
  display: flex;
  grid-area: tabs;
  gap: 4px;
  padding: 4px 8px max(4px, env(safe-area-inset-bottom));
  background: var(--group);
}
.desk-tabs a {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-block-size: 48px;
  border-radius: var(--radius-tile);
  color: var(--text);
  font-size: min(0.75rem, 4vw);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
.desk-tabs .lucide {
  inline-size: 20px;
  block-size: 20px;
}
.desk-tabs a:is([aria-current], :hover) {
  background: var(--group-active);
}
@media (width < 30rem) {
  .desk-bar .button[lang] {
    gap: 0;
    padding: 0;
    font-size: 0;
  }
  .desk-bar .button {
    min-inline-size: 44px;
  }
  .desk-bar .button .lucide {
    font-size: 15px;
  }
}
@media (width < 15rem) {
  .desk-bar .brand-mark {
    display: none;
  }
}
@media (width >= 54rem) {
  .desk {
    grid-template: 'bar' auto 'warning' auto 'main' minmax(0, 1fr) / minmax(0, 1fr);
  }
  .desk-bar {
    min-block-size: 4rem;
  }
  .desk-bar .brand {
    max-inline-size: calc(50vw - 16rem);
  }
  .desk-tabs {
    grid-area: bar;
    place-self: center;
    padding: 3px;
    border-radius: 13px;
  }
  .desk-tabs a {
    flex: none;
    flex-direction: row;
    gap: 0.375rem;
    min-block-size: var(--target);
    padding-inline: 0.75rem;
    font-size: 0.875rem;
  }
}

.section-page {
  max-inline-size: 50rem;
  margin-inline: auto;
  padding: min(1.75rem, 4vw) min(1rem, 3vw);
}
.section-page > .button {
  align-self: start;
}
.rows {
  padding: 0;
  list-style: none;
}
.rows > li + li {
  margin-block-start: 0.875rem;
  padding-block-start: 0.875rem;
  border-block-start: 1px solid var(--border);
}
.rows h2 {
  font-size: 1rem;
}
.person {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0.75rem;
}
.person > div {
  flex: 1 1 9rem;
}
.person .emblem {
  inline-size: 2.5rem;
  block-size: 2.5rem;
  font-size: 1rem;
}
.points {
  display: grid;
  gap: 0.875rem;
  padding: 1rem;
  font-size: 0.9375rem;
  list-style: none;
}
.points li {
  display: flex;
  align-items: center;
  gap: 0.75rem;
}
.points .lucide {
  color: var(--accent);
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem;
}
.segments {
  display: flex;
  flex-wrap: wrap;
  border-radius: var(--radius-input);
  background: var(--neutral-wash);
}
.segments button {
  flex: 1 1 auto;
  min-block-size: var(--target);
  border: 3px solid transparent;
  border-radius: var(--radius-input);
  background: none;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}
.segments [aria-pressed='true'] {
  background: var(--surface) padding-box;
  color: var(--accent);
  box-shadow: inset 0 0 0 1px var(--input-edge);
}
.segments button:active {
  filter: brightness(0.92);
}
.postcode-city {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem;
}
.postcode-city > * {
  flex: 1 1 7rem;
}
.postcode-city > :last-child {
  flex-grow: 4;
}
.inline-form {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  column-gap: 0.5rem;
}
.inline-form .field {
  flex: 99 1 11rem;
}
/* Level with the input, under the field's label. */
.inline-form > .button {
  margin-block-start: calc(0.875rem * 1.45 + 0.375rem);
}
.mono {
  font-family: var(--mono);
  text-transform: uppercase;
}
.recovery-code {
  position: relative;
  display: flex;
  align-items: center;
  gap: 0.5rem;
  padding: 1rem;
  border-radius: var(--radius-group);
  background: var(--accent-wash);
}
.recovery-code output {
  flex: 1;
  font: 700 1.125rem/1.6 var(--mono);
  text-align: center;
  text-wrap: balance;
}
.invitation-code {
  align-self: center;
  inline-size: min(100%, 13rem);
}
.viewfinder {
  position: relative;
  overflow: hidden;
  border-radius: var(--radius-tile);
  background: #0f172a;
}
.viewfinder video {
  display: block;
  inline-size: 100%;
  aspect-ratio: 3 / 2;
  object-fit: cover;
}
.viewfinder::after {
  content: '';
  position: absolute;
  inset: 14% 26%;
  border: 2px solid #fff;
  border-radius: var(--radius-group);
  box-shadow: 0 0 0 50rem #0f172a59;
}
