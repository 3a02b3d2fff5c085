body {
  max-width: 46rem;
}

#live,
#live :is(ul, ol) {
  display: grid;
  gap: 0.6rem;
  padding: 0;
  list-style: none;
}

#live > h2 {
  margin-top: 0.6rem;
  color: var(--muted);
}

.back {
  justify-self: start;
  margin-block: -0.6rem;
  padding: 0.7rem 1rem 0.7rem 0;
  font-weight: 600;
  text-decoration: none;
}

.thread {
  gap: 0.2rem;
  border-color: var(--edge);
  color: inherit;
  text-decoration: none;
}

.waiting {
  border-color: var(--accent);
  background: var(--accent-tint);
}

.thread:hover,
.thread:active {
  background: var(--function);
}

.preview {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

textarea {
  resize: vertical;
}

#reply .button {
  justify-self: end;
  padding-inline: 2rem;
}
