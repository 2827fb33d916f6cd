/* A sheet is measured in em, so that its preview shrinks with the dialog. */
.paper {
  color-scheme: light;
  color: #000;
}
.preview {
  display: grid;
  gap: 1rem;
  container-type: inline-size;
}
.preview .sheet {
  padding: 3.5em;
  border: 1px solid #cbd5e1;
  border-radius: 4px;
  font-size: 1.8cqi;
}
.printout {
  display: none;
}
.sheet {
  display: flex;
  flex-direction: column;
  gap: 1.25em;
  background: #fff;
  line-height: 1.3;
}
.sheet [lang='en'] {
  color: #475569;
  font-weight: 400;
}
.sheet :is(h3, th, li, p) > [lang] {
  display: block;
}
.small-print {
  display: grid;
  gap: 0.4em;
  font-size: 0.75em;
}

.police-head {
  display: flex;
  justify-content: space-between;
  gap: 2em;
}
.police-head h3 {
  flex: none;
  font-size: 1.6em;
}
.police-head h3 [lang='en'] {
  font-size: 0.7em;
}
.police-head p {
  font-size: 0.9em;
  text-align: end;
}
.police-head strong {
  display: block;
}
.police dl {
  display: grid;
  grid-template-columns: 1fr 1fr;
  border-block-start: 1px solid;
  border-inline-start: 1px solid;
  break-inside: avoid;
}
.police dl > div {
  min-block-size: 4.2em;
  padding: 0.4em 0.6em;
  border-block-end: 1px solid;
  border-inline-end: 1px solid;
}
.police dl > .wide {
  grid-column: span 2;
}
.police dl > .tall {
  min-block-size: 7em;
}
.police :is(dt, th) {
  font-size: 0.8em;
  font-weight: 600;
  text-align: start;
}
.police dd {
  margin-block-start: 0.3em;
  font-size: 1.15em;
}
.police table {
  inline-size: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}
.police caption {
  padding-block-end: 0.4em;
  font-size: 0.9em;
  font-weight: 600;
  text-align: start;
}
.police :is(th, td) {
  padding: 0.3em 0.6em;
  border: 1px solid;
}
.police th:nth-child(-n + 2) {
  inline-size: 25%;
}
.police td {
  block-size: 2.7em;
  font-size: 0.9em;
}

.poster {
  align-items: center;
  text-align: center;
}
.poster .brand-mark {
  print-color-adjust: exact;
}
.poster-host {
  font-size: 1.8em;
  font-weight: 600;
}
.poster h3 {
  font-size: 2.7em;
}
.poster h3 [lang='en'] {
  font-size: 0.7em;
}
.poster .qr {
  min-block-size: 0;
  inline-size: 29em;
}
.poster ol {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 1.5em;
  padding: 0;
  font-weight: 600;
  list-style: none;
}
.poster li {
  counter-increment: step;
}
.poster li::before {
  content: counter(step);
  display: grid;
  place-items: center;
  inline-size: 2em;
  block-size: 2em;
  margin: 0 auto 0.5em;
  border: 2px solid #4f46e5;
  border-radius: 50%;
  color: #4f46e5;
}

@page {
  size: A4;
  margin: 14mm;
}
@media print {
  :root:has(.printout),
  :root:has(.printout) body {
    color-scheme: light;
    background: #fff;
  }
  body:has(.printout) > :not(.printout) {
    display: none;
  }
  .printout {
    display: block;
    font-size: 10.5pt;
  }
  .printout .poster {
    block-size: 262mm;
    font-size: 12pt;
  }
  .printout .sheet + .sheet {
    break-before: page;
  }
}
