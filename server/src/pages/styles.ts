/** The app's look, from LOOK.md. */
export const BASE_STYLES = `
:root {
  color-scheme: light dark;
  --page: #fff; --card: #f1f5f9; --hairline: #e2e8f0; --outline: #7c8aa0; --text: #0f172a; --muted: #475569;
  --accent: #6366f1; --accent-text: #4338ca; --button: #4f46e5; --good: #166534; --warning: #92400e; --bad: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a0f1e; --card: #111827; --hairline: #1f2937; --outline: #5b6a82; --text: #fff; --muted: #94a3b8;
    --accent-text: #818cf8; --good: #4ade80; --warning: #fbbf24; --bad: #fca5a5;
  }
}
* { box-sizing: border-box; }
[hidden] { display: none !important; }
body {
  margin: 0; background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.45 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  -webkit-text-size-adjust: 100%;
}
.column { max-width: 28rem; margin: 0 auto; padding: 32px 16px 48px; }
.column, .stack, form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
.brand { display: flex; align-items: center; gap: 10px; margin-bottom: 16px; font-weight: 800; }
.brand svg { flex: none; }
h1, h2, p { margin: 0; }
h1 { font-size: 2rem; font-weight: 900; line-height: 1.15; letter-spacing: -0.02em; }
h2 { font-size: 1.125rem; font-weight: 700; }
a { color: var(--accent-text); font-weight: 600; }
.muted { color: var(--muted); }
.caption { color: var(--muted); font-size: 0.8125rem; }
footer { text-align: center; }
.card { padding: 16px; border: 1px solid var(--hairline); border-radius: 16px; background: var(--card); }
.chip {
  justify-self: start; padding: 4px 10px; border-radius: 99px; font-size: 0.75rem; font-weight: 700;
  background: #f59e0b26; color: var(--warning);
}
.notice { padding: 12px 16px; border-radius: 12px; background: #ef444426; color: var(--bad); font-weight: 600; }
.notice.good { background: #22c55e26; color: var(--good); }
.field { display: grid; gap: 6px; }
.field label { font-size: 0.875rem; font-weight: 600; }
.field input, .field select {
  width: 100%; min-height: 52px; padding: 12px 14px; border: 1px solid var(--outline); border-radius: 12px;
  background: var(--card); color: inherit; font: inherit;
}
.field :focus-visible { outline-offset: -1px; }
.field [aria-invalid='true'] { border-color: var(--bad); outline-color: var(--bad); }
.error { color: var(--bad); font-size: 0.875rem; font-weight: 600; }
input { accent-color: var(--button); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.button {
  display: grid; place-items: center; min-height: 52px; padding: 12px 16px; border: 0; border-radius: 12px;
  background: var(--button); color: #fff; font: inherit; font-weight: 700; text-align: center; text-decoration: none;
  cursor: pointer;
}
.button.secondary { background: #6366f126; color: var(--accent-text); }
.button.quiet { min-height: 44px; padding: 8px; background: none; color: var(--accent-text); font-weight: 600; }
.button:active { opacity: 0.75; }
`;
