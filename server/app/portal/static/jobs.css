/* A job, a request's lines, amounts and outcomes. */

.card.lines {
  padding-block: 2px;
  list-style: none;
}

.lines > li {
  display: flex;
  padding: 12px 0;
}

.lines > li + li {
  border-top: 1px solid var(--outline-variant);
}

.lines details {
  flex: 1;
  min-width: 0;
}

.lines summary {
  display: flex;
  gap: 10px;
  min-height: 44px;
  border-radius: 8px;
  list-style: none;
  cursor: pointer;
}

.lines summary::-webkit-details-marker {
  display: none;
}

.line-text {
  display: grid;
  flex: 1;
  gap: 2px;
}

.line-title,
.line-status {
  display: flex;
  column-gap: 8px;
  justify-content: space-between;
}

.line-title {
  flex-wrap: wrap;
}

.line-title strong {
  flex: 1 1 8em;
  font-weight: 600;
}

.line-status {
  align-items: center;
}

.expander {
  display: flex;
  color: var(--muted-text);
  rotate: 90deg;
}

[open] .expander {
  rotate: -90deg;
}

.line-job {
  margin-top: 10px;
  padding: 12px;
  border-radius: 14px;
  background: var(--input-fill);
  font-size: 0.875rem;
}

.thumbnail {
  display: block;
  flex: none;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  background: var(--surface-variant);
  object-fit: cover;
}

.icon-box.placeholder {
  width: 44px;
  height: 44px;
}

.gallery {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(30%, 1fr));
  gap: 6px;
}

.gallery a {
  position: relative;
  border-radius: 14px;
}

.gallery .thumbnail {
  width: 100%;
  height: auto;
  aspect-ratio: 4 / 3;
}

.play {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  margin: auto;
  border-radius: 50%;
  background: rgb(15 23 42 / 60%);
  color: var(--surface);
}

.play .icon {
  fill: currentcolor;
}

.amounts {
  display: grid;
  gap: 6px;
}

.amounts > div {
  display: flex;
  flex-wrap: wrap;
  column-gap: 12px;
  align-items: baseline;
}

.amounts dt {
  flex: 1 1 4em;
}

.amounts dd {
  margin-left: auto;
  color: var(--muted-text);
}

.amounts.divided {
  padding-top: 12px;
  border-top: 1px solid var(--outline-variant);
}

.totals > :last-child > * {
  color: var(--on-surface);
  font-weight: 700;
}

.totals > :last-child > dd {
  font-size: 1.4375rem;
  font-weight: 800;
  letter-spacing: -0.3px;
}

.total-note {
  margin-top: -10px;
  text-align: right;
}

/* Without a script the total cannot follow the checkboxes, so a hint replaces it. */
.reduced-hint {
  display: none;
}

.checklist:has([type="checkbox"]:not(:checked)) :is(.totals, .total-note) {
  display: none;
}

.checklist:has([type="checkbox"]:not(:checked)) .reduced-hint {
  display: block;
}

.outcome {
  display: flex;
  gap: 12px;
  padding: 16px;
  border-radius: 20px;
  font-size: 0.8125rem;
}

.outcome.neutral {
  background: var(--surface-variant);
}

.outcome > div {
  display: grid;
  gap: 4px;
  align-content: center;
}

.outcome h2 {
  color: inherit;
}

.outcome .icon-box {
  background: var(--surface);
}

.change strong {
  font-size: 0.875rem;
}

.change dl {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
  margin-top: 6px;
  overflow: hidden;
  border-radius: 14px;
  background: var(--background);
  font-size: 0.875rem;
}

.change dl > div {
  padding: 10px 12px;
}

.change dt {
  font-size: 0.75rem;
  font-weight: 700;
}
