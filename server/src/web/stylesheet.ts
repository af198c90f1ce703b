/** Inlined into every page. The colours are the app's theme tokens. */
export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --surface: #fff; --surface-variant: #f7f4ef; --outline: #e7e1d8; --inverse-surface: #16203a;
  --on-surface: #1b1a18; --on-surface-variant: #665f56;
  --primary: #c93d14; --on-primary: #fff; --primary-container: #fff1eb;
}
@media (prefers-color-scheme: dark) {
  :root {
    --surface: #22262d; --surface-variant: #181b20; --outline: #2f343d; --inverse-surface: #2b3a63;
    --on-surface: #f4f5f7; --on-surface-variant: #aeb4bf;
    --primary: #ff8f6b; --on-primary: #1b1a18; --primary-container: #3a221a;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 560px; margin: 0 auto; padding: 0 16px; overflow-wrap: anywhere;
  background: var(--surface-variant); color: var(--on-surface);
  font: 16px/1.45 Inter, system-ui, -apple-system, Roboto, sans-serif;
}
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
footer { padding: 24px 0 32px; text-align: center; }
h1 { font-size: 28px; line-height: 34px; letter-spacing: -0.02em; }
h2 { font-size: 17px; line-height: 22px; }
a { color: var(--primary); }
.brand { display: flex; align-items: center; gap: 8px; padding: 20px 4px; font-size: 20px; font-weight: 700; }
.brand::before { content: ''; width: 22px; height: 22px; border: 6px solid var(--primary); border-radius: 50%; }
.secondary { color: var(--on-surface-variant); font-size: 14px; }
.text { white-space: pre-line; }
.card, .hero { display: grid; gap: 12px; padding: 20px; border-radius: 22px; background: var(--surface); }
.hero {
  --on-surface-variant: #c5cde0;
  gap: 6px; justify-items: center; padding: 32px 24px; text-align: center; color: #fff;
  background: repeating-radial-gradient(circle at 50% 84px, #fff0 0 43px, #ffffff0f 44px 45px, #fff0 46px), var(--inverse-surface);
}
.hero .text { margin-top: 8px; }
.tile { padding: 12px 16px; border-radius: 16px; background: var(--surface-variant); }
.row { display: flex; align-items: center; gap: 12px; color: inherit; text-decoration: none; }
.avatar {
  display: grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 50%;
  object-fit: cover; background: var(--primary); color: var(--on-primary); font-weight: 600;
}
.avatar.large { width: 104px; height: 104px; margin-bottom: 10px; border: 3px solid #fff; font-size: 36px; }
.figures { display: flex; gap: 40px; margin-top: 16px; }
.figures div { display: flex; flex-direction: column-reverse; }
.figures dd { font-size: 20px; font-weight: 700; font-variant-numeric: tabular-nums; }
.gallery { display: grid; grid-template-columns: 1fr 1fr; gap: 4px; overflow: hidden; border-radius: 20px; }
.gallery > * { display: block; width: 100%; height: auto; aspect-ratio: 1; object-fit: cover; }
.gallery > :first-child:nth-last-child(odd) { grid-column: span 2; aspect-ratio: 4 / 3; }
.button {
  position: sticky; bottom: 16px; padding: 15px 20px; border: 0; border-radius: 16px; text-align: center;
  background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; text-decoration: none;
}
.button:hover { filter: brightness(1.08); }
`;
