/* Tokens and text styles. The values are the app's, from src/theme. */

:root {
  color-scheme: light;
  --background: #f6f7f9;
  --surface: #ffffff;
  --surface-muted: #eceef2;
  --border: #e2e6eb;
  --input-border: #8590a2;
  --text: #0f172a;
  --text-secondary: #556074;
  --primary: #d43e00;
  --on-primary: #ffffff;
  --glow: rgb(237 75 0 / 14%);
  --accent: #b83900;
  --accent-tint: #fdeee6;
  --success: #066046;
  --success-tint: #dcf5ea;
  --warning: #8a4b08;
  --warning-tint: #fdf0d3;
  --danger: #b42318;
  --danger-tint: #fde8e6;
  --danger-fill: #b42318;
  --info: #1d4ed8;
  --info-tint: #e6eeff;
}

/* Limited to screens, so that a pass prints dark on white in either theme. */
@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #0c0d10;
    --surface: #16181d;
    --surface-muted: #22252c;
    --border: #272a32;
    --input-border: #667085;
    --text: #f1f5f9;
    --text-secondary: #9aa6b8;
    --glow: rgb(237 75 0 / 26%);
    --accent: #ff8a50;
    --accent-tint: #33190e;
    --success: #4ade80;
    --success-tint: #12291d;
    --warning: #fbbf24;
    --warning-tint: #30250e;
    --danger: #fb8a84;
    --danger-tint: #351a1b;
    --info: #8ab4ff;
    --info-tint: #17233b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: var(--background);
  color: var(--text);
  font-family: 'Inter Variable', system-ui, sans-serif;
  line-height: 1.375;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

h1 {
  font-size: 1.75rem;
  line-height: 2.125rem;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

h2 {
  font-size: 1.25rem;
  line-height: 1.625rem;
  letter-spacing: -0.01em;
}

strong {
  color: var(--text);
  font-weight: 600;
}

a {
  color: var(--accent);
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.caption {
  color: var(--text-secondary);
  font-size: 0.875rem;
  line-height: 1.25rem;
}

.label {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.card {
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
