:root {
  --background: #0a0a0c;
  --surface: #131218;
  --surface-raised: #1a1822;
  --border: rgb(255 255 255 / 10%);
  --border-strong: #6e6878;
  --on-surface: #f4efe7;
  --on-surface-variant: #c4beb5;
  --on-surface-muted: #9d978f;
  --accent: #cba862;
  --accent-light: #e6c88b;
  --danger: #f4937f;
  --danger-fill: #b23a28;
  --serif: Lora, 'Noto Serif', Georgia, serif;
}

/* Georgia and Times lack the Kyrgyz letters ң, ө and ү. */
:root:lang(ky) {
  --serif: Lora, 'Noto Serif', system-ui, sans-serif;
}

* {
  box-sizing: border-box;
}

html {
  background: linear-gradient(rgb(203 168 98 / 14%), transparent 280px) no-repeat var(--background);
}

body {
  display: flex;
  flex-direction: column;
  max-width: 680px;
  min-height: 100vh;
  margin: 0 auto;
  padding: 20px;
  color: var(--on-surface-variant);
  font: 1rem/1.6 Onest, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  align-items: center;
  justify-content: space-between;
}

main {
  flex: 1;
}

h1,
h2,
.brand {
  color: var(--on-surface);
  font: 600 1.375rem/1.25 var(--serif);
}

h1 {
  margin: 32px 0 12px;
  font-size: clamp(1.625rem, 7.5vw, 2.125rem);
}

h2 {
  margin: 32px 0 8px;
}

a {
  color: var(--accent-light);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

nav a {
  padding: 10px 0;
}

.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  margin: 0;
}

.brand svg {
  display: block;
  width: 40px;
}

.languages {
  display: flex;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface-raised);
}

.languages a {
  padding: 12px 14px;
  border-radius: 24px;
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
  text-decoration: none;
}

.languages [aria-current] {
  background: var(--on-surface);
  color: var(--background);
}

.lead {
  color: var(--on-surface);
  font: italic 1.125rem/1.45 var(--serif);
}

form,
.result {
  display: grid;
  gap: 10px;
  margin: 24px 0;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--surface);
  color: var(--on-surface);
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border-strong);
  border-radius: 16px;
  background: var(--surface-raised);
  color: var(--on-surface);
  font: inherit;
}

input[aria-invalid] {
  border-color: var(--danger);
}

button {
  margin-top: 6px;
  border: 0;
  background: linear-gradient(90deg, var(--accent-light), var(--accent), #b8923f);
  color: var(--background);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  transform: scale(0.98);
}

button.destructive {
  background: var(--danger-fill);
  color: white;
}

.error {
  margin: 0;
  color: var(--danger);
  font-size: 0.875rem;
}

footer {
  margin-top: 32px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  color: var(--on-surface-muted);
  font-size: 0.875rem;
}

footer nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
}

footer [aria-current] {
  color: var(--on-surface);
  text-decoration: none;
}
