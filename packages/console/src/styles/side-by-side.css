.side-by-side {
  display: flex;
  flex-direction: column;
  min-block-size: 100dvh;
  padding: 0.5rem 1rem 1rem;
}
.side-by-side > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0.75rem;
}
.side-by-side h1 {
  font-size: 1.125rem;
}
.side-by-side > header .badge {
  margin-inline-end: auto;
}
.side-by-side > main {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 1.25rem;
}
.side {
  display: flex;
  flex-direction: column;
}
.side h2 a {
  display: inline-flex;
  align-items: center;
  gap: 0.375rem;
  min-block-size: var(--target);
  color: var(--text);
  font-size: 0.875rem;
  text-decoration: none;
}
.side iframe {
  flex: 1;
  inline-size: 100%;
  background: var(--page);
}
main > .side {
  flex: 0 1 24.5rem;
}
.phone-frame {
  min-block-size: 38rem;
  max-block-size: 54rem;
  border: 0.625rem solid light-dark(#0f172a, #475569);
  border-radius: 2rem;
  box-shadow: var(--shadow);
}
.desk-column {
  display: flex;
  flex: 1 1 44rem;
  flex-direction: column;
  min-inline-size: 0;
}
.desk-column .side {
  flex: 1;
}
.desk-frame {
  min-block-size: 33rem;
  border: 1px solid var(--border);
  border-radius: var(--radius-group);
  box-shadow: var(--shadow);
}
.guide {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 1rem;
  margin-block-start: 0.5rem;
  padding: 0.625rem 0.875rem;
}
.guide ol {
  flex: 1 1 22rem;
  padding-inline-start: 1.25rem;
  font-size: 0.8125rem;
}
.guide li::marker {
  color: var(--accent);
  font-weight: 700;
}
.specimen {
  position: relative;
  display: flex;
  align-items: center;
  padding-block: 0.5rem;
  padding-inline: 0.75rem 0.25rem;
  border-radius: var(--radius-tile);
  background: var(--accent-wash);
}
.specimen pre {
  font: 0.75rem/1.4 var(--mono);
  white-space: pre-wrap;
  user-select: all;
}
