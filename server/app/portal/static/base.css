/* Type, colours and page layout. The values follow the app's src/shared/theme. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("inter-latin.woff2");
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("inter-latin-ext.woff2");
  unicode-range: U+0100-024F, U+1E00-1EFF;
}

:root {
  --background: #f0f4ff;
  --surface: #ffffff;
  --surface-variant: #e1e8f7;
  --outline: #64748b;
  --outline-variant: #e2e8f0;
  --on-surface: #0f172a;
  --body-text: #334155;
  --muted-text: #566379;
  --primary: #0f766e;
  --error: #b91c1c;
  --input-fill: #f8fafc;
  --input-border: #cbd5e1;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 600px;
  margin: 0 auto;
  padding: 16px 16px 32px;
  background: var(--background);
  color: var(--body-text);
  font:
    0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
strong,
b {
  color: var(--on-surface);
}

h1 {
  font-size: 1.4375rem;
  font-weight: 800;
  line-height: 1.22;
  letter-spacing: -0.3px;
  text-wrap: balance;
}

h1.display {
  font-size: 1.625rem;
  letter-spacing: -0.6px;
}

h1.title {
  margin-bottom: 4px;
  font-size: 1.1875rem;
}

h2 {
  font-size: 1rem;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

footer {
  display: grid;
  gap: 16px;
  justify-items: center;
  margin-top: 16px;
  text-align: center;
}

footer,
.caption {
  color: var(--muted-text);
  font-size: 0.8125rem;
}

.muted {
  color: var(--muted-text);
}

.centered {
  text-align: center;
}

.user-text {
  white-space: pre-line;
}

.brand {
  display: flex;
  gap: 12px;
  align-items: center;
  margin: 0 4px 16px;
  color: var(--on-surface);
  font-size: 1rem;
  font-weight: 700;
}

.hero {
  margin-top: 32px;
  text-align: center;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.intro {
  display: grid;
  gap: 4px;
  padding: 0 4px;
}

.card {
  padding: 16px;
  border: 1px solid var(--outline-variant);
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 2px 6px rgb(15 23 42 / 4%);
}

.state-header {
  display: grid;
  gap: 6px;
  justify-items: center;
  padding: 8px 4px;
  text-align: center;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-box {
  display: grid;
  flex: none;
  place-items: center;
  width: 42px;
  height: 42px;
  border-radius: 14px;
}

.icon-box.large {
  width: 60px;
  height: 60px;
  margin-bottom: 8px;
  border-radius: 20px;
}

.icon-box .icon {
  width: 55%;
  height: 55%;
}

.notice {
  display: flex;
  gap: 8px;
  padding: 10px 12px;
  border-radius: 14px;
  font-size: 0.8125rem;
  font-weight: 600;
  line-height: 1.5;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.tag {
  display: inline-flex;
  gap: 4px;
  align-items: center;
  padding: 4px 10px;
  border-radius: 13px;
  font-size: 0.75rem;
  font-weight: 700;
}

.tag .icon {
  width: 14px;
  height: 14px;
  stroke-width: 2.6;
}

@media (min-width: 600px) {
  body {
    padding-top: 48px;
  }

  .card {
    padding: 24px;
  }
}
