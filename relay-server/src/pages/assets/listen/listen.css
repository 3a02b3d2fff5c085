[hidden] {
  display: none !important;
}

body {
  max-width: 36rem;
}

.pair {
  display: flex;
  gap: 0.5rem;
}

.pair > * {
  flex: 1;
}

.standing {
  display: flex;
  align-items: center;
  gap: 0.85rem;
}

.standing .tile {
  flex: none;
  width: 3rem;
  padding: 0.7rem;
  border-radius: 0.75rem;
  background: var(--function);
  stroke: var(--ink);
}

.well,
[data-state='listening'] .unwell {
  display: none;
}

[data-state='listening'] .well {
  display: inline;
}

[data-state='listening'] {
  border-color: var(--accent);
  background: var(--accent-tint);
}

[data-state='listening'] .tile {
  background: var(--accent);
  stroke: var(--on-accent);
}

#call,
[data-state='trouble'] {
  border: 2px solid var(--alert);
  background: var(--alert-tint);
}

#call .tile,
[data-state='trouble'] .tile {
  background: var(--alert);
  stroke: var(--alert-tint);
}

:is(#call, #line) .button:not(.primary) {
  background: var(--card);
}

#call {
  padding: 1.5rem 1rem 1rem;
}

#call h2 {
  color: var(--alert);
  font-size: 1.9rem;
  font-weight: 700;
  line-height: 1.15;
}

#call .button {
  width: 100%;
}

#answer {
  min-height: 5rem;
  font-size: 1.5rem;
}

#messages {
  position: relative;
  max-height: 50vh;
  overflow-y: auto;
}

#empty {
  padding: 1.5rem 1rem;
}

#empty,
.event {
  text-align: center;
}

#thread {
  display: grid;
  gap: 0.6rem;
  padding: 0;
  list-style: none;
}

.message:not(.mine) p {
  font-size: 1.25rem;
}

:is(.sending, .waiting).mine p {
  border: 1px dashed var(--edge);
  background: var(--function);
  color: var(--ink);
}

.failed.mine p,
.danger {
  border-color: var(--alert);
  background: var(--alert-tint);
  color: var(--alert);
}

summary {
  padding: 0.8rem 0;
  color: var(--accent);
  font-size: 0.875rem;
  cursor: pointer;
}
