* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}

html {
  color-scheme: light dark;
  background: var(--page);
  color: var(--ink);
  font:
    106.25%/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

body {
  max-width: 30rem;
  margin: 0 auto;
  padding: clamp(0rem, 4vw - 1rem, 3rem) 1rem 2rem;
}

header,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 1rem;
}

header {
  min-height: 4rem;
}

main,
.card {
  display: grid;
  gap: 0.75rem;
}

h1 {
  font-size: 1.65rem;
  line-height: 1.2;
  letter-spacing: -0.01em;
}

h2,
label {
  font-size: 1rem;
  font-weight: 600;
}

a,
.brand {
  color: var(--accent);
}

.brand {
  font-weight: 700;
}

.muted,
.note,
::placeholder {
  color: var(--muted);
}

.note {
  font-size: 0.875rem;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.card {
  padding: 1rem;
  border: 1px solid var(--divider);
  border-radius: 0.75rem;
  background: var(--card);
}

input,
textarea,
.button {
  min-height: 3rem;
  padding: 0.7rem 0.9rem;
  border: 1px solid var(--edge);
  border-radius: 0.5rem;
  background: var(--card);
  color: inherit;
  font: inherit;
}

[aria-invalid='true'] {
  border: 2px solid var(--alert);
}

.code {
  font-size: 1.6rem;
  font-weight: 600;
  letter-spacing: 0.12em;
  text-align: center;
  text-transform: uppercase;
}

.button {
  background: var(--function);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.button:hover {
  opacity: 0.9;
}

.button:active {
  opacity: 0.75;
}

[aria-busy] .button::after {
  content: '…';
}

.error {
  padding: 0.7rem 0.9rem;
  border: 1px solid var(--alert);
  border-radius: 0.5rem;
  background: var(--alert-tint);
  color: var(--alert);
  font-size: 0.95rem;
}

.languages {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  font-size: 0.875rem;
}

.languages a {
  padding: 0.8rem 0.6rem;
}

.languages [aria-current='true'] {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}

.outcome {
  justify-items: center;
  padding: 2.5rem 1.25rem;
  text-align: center;
}

.tile {
  width: 4rem;
  padding: 1rem;
  border-radius: 1rem;
  background: var(--accent-tint);
  fill: none;
  stroke: var(--accent);
  stroke-width: 2.25;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.tile.alert {
  background: var(--alert-tint);
  stroke: var(--alert);
}

.steps {
  padding-left: 2.25rem;
}

.script {
  font:
    0.8rem/1.4 ui-monospace,
    monospace;
}

.message {
  display: grid;
  justify-items: start;
  gap: 0.2rem;
}

.message p {
  max-width: 85%;
  padding: 0.6rem 0.9rem;
  border: 1px solid var(--divider);
  border-radius: 1rem 1rem 1rem 0.25rem;
  background: var(--card);
  white-space: pre-wrap;
}

.mine {
  justify-items: end;
}

.mine p {
  border-color: var(--accent);
  border-radius: 1rem 1rem 0.25rem;
  background: var(--accent);
  color: var(--on-accent);
}
