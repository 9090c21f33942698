// Printouts have no filled areas, and a roll is pure black because thermal printers have no grey.

export const BASE_STYLES = `
  * { box-sizing: border-box; }
  body {
    margin: 0; color: #000; line-height: 1.45; overflow-wrap: break-word;
    font-family: Inter, -apple-system, Roboto, 'PingFang SC', 'Noto Sans CJK SC', sans-serif;
  }
  h1, h2, h3, p { margin: 0; }
  h1, h2 { font-size: 1.6em; line-height: 1.25; letter-spacing: -0.01em; }
  h3 { margin-bottom: 0.3em; font-size: 1em; }
  table { width: 100%; border-collapse: collapse; }
  thead { display: table-header-group; }
  tr, .section, .signature { break-inside: avoid; }
  .row { display: flex; justify-content: space-between; align-items: baseline; gap: 1em; }
  .row > :first-child { min-width: 0; }
  .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .strong { font-weight: 700; }
  .total { font-size: 1.35em; font-weight: 700; }
  .boxed { margin-top: 0.4em; padding: 0.3em 0.6em; border: 2px solid #000; font-weight: 700; }
  .rule { margin: 0.7em 0; border: 0; border-top: 1px dashed #000; }
  .section { margin-top: 0.9em; }
  .multiline { white-space: pre-line; }
  .page-break { break-after: page; }
  .signature { flex: 1; margin-top: 3.2em; padding-top: 0.4em; border-top: 1px solid #000; }
  .store-footer { margin-top: 1.4em; text-align: center; }
  .size-table { margin-bottom: 0.3em; font-variant-numeric: tabular-nums; }
  .size-table th, .size-table td { padding: 0.2em 0.25em; border: 1px solid #000; text-align: center; }
  .size-table .label { width: 22%; text-align: left; }
  .ledger th { padding: 0.6em 0.5em; border-bottom: 1px solid #000; font-size: 0.9em; }
  .ledger th:not(.number) { text-align: left; }
  .ledger td { padding: 0.6em 0.5em; border-bottom: 1px solid #ccc; vertical-align: top; }
  .ledger tr > :first-child { padding-left: 0; }
  .ledger tr > :last-child { padding-right: 0; }
`;

export const SHEET_STYLES = `
  .muted { color: #555; }
  .store-header { display: flex; justify-content: space-between; gap: 2em; margin-bottom: 2em; }
  .store-header .heading { flex-shrink: 0; text-align: right; }
  .rule { border-top: 1px solid #ccc; }
`;

export const ROLL_STYLES = `
  .store-header { text-align: center; }
  .store-header .heading { margin-top: 0.7em; }
  .store-header h2 { font-size: 1.2em; }
  .ledger th, .ledger td { padding: 0.3em 0.2em; border-color: #000; }
`;
