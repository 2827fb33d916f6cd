.code {
  font-family: var(--mono);
  font-weight: 700;
  letter-spacing: 0.08em;
  white-space: nowrap;
}
.record-head {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 0.5rem 1rem;
}
.record-head > div {
  flex: 1 1 8rem;
}
.record-head h2 {
  font-size: 1.25rem;
}
.record-head .muted {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.5rem;
}
.record-code {
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 0.375rem 0.75rem;
  border-radius: var(--radius-tile);
  background: var(--accent-wash);
}
.record-code .code {
  color: var(--accent);
  font-size: 1.5rem;
  line-height: 1.2;
}
.record-deletion {
  display: flex;
  gap: 0.5rem;
}

.facts-head {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 1rem;
}
.facts-head h3 {
  font-size: 0.875rem;
}
.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(13rem, 40%)), 1fr));
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-tile);
}
.fact {
  display: grid;
  grid-template-columns: 1fr auto;
  align-content: start;
  min-block-size: 3.5rem;
  padding-block: 0.4375rem;
  padding-inline: 0.75rem 0.25rem;
  box-shadow: 0 0 0 0.5px var(--border);
}
.fact dt {
  color: var(--muted);
  font-size: 0.75rem;
}
.fact dd {
  grid-column: 1;
  font-weight: 550;
}
.fact .fact-copy {
  position: relative;
  grid-area: 1 / 2 / span 2;
  font-size: 0.875rem;
}
.fact-copy .lucide {
  font-size: 0.875rem;
}
