/* Buttons, fields, links and the colour tones. */

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 18px;
  border: 1px solid transparent;
  border-radius: 18px;
  background: var(--primary);
  color: var(--surface);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.96);
}

.button:active {
  filter: brightness(0.88);
}

.button.destructive {
  background: var(--error);
}

/* The main button comes first in the markup, so that Enter submits it, and is shown last. */
.actions {
  display: flex;
  flex-flow: row-reverse wrap;
  gap: 12px;
}

.actions > :first-child {
  flex-grow: 1;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field label {
  color: var(--on-surface);
  font-size: 0.875rem;
  font-weight: 700;
}

.field input,
.field textarea {
  width: 100%;
  min-height: 52px;
  padding: 13px 14px;
  border: 1px solid var(--input-border);
  border-radius: 16px;
  background: var(--input-fill);
  color: var(--on-surface);
  font: inherit;
  /* iOS zooms in on a field with smaller text. */
  font-size: 1rem;
  outline-offset: -1px;
  resize: vertical;
}

.field [aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

.field-error {
  color: var(--error);
  font-size: 0.8125rem;
  font-weight: 600;
}

.checkbox {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  margin: 0 0 0 -10px;
  color: var(--surface);
  cursor: pointer;
}

.checkbox > * {
  grid-area: 1 / 1;
}

.checkbox input {
  width: 24px;
  height: 24px;
  border: 2px solid var(--outline);
  border-radius: 8px;
  appearance: none;
  cursor: inherit;
}

.checkbox input:checked {
  border-color: var(--primary);
  background: var(--primary);
}

.checkbox .icon {
  width: 17px;
  visibility: hidden;
  stroke-width: 2.8;
  pointer-events: none;
}

.checkbox input:checked + .icon {
  visibility: visible;
}

.text-link {
  /* A touch target of 44 px that takes only its line's height. */
  display: inline-block;
  margin-block: -13px;
  padding-block: 13px;
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
}

footer > .text-link {
  margin-top: -2px;
}

.text-link:hover,
.link-row a:hover {
  text-decoration: underline;
}

.link-row {
  position: relative;
  display: flex;
  gap: 12px;
  align-items: center;
  color: var(--muted-text);
}

.link-row > div {
  flex: 1;
}

.link-row a {
  color: var(--on-surface);
  font-weight: 700;
  text-decoration: none;
}

/* Extends the link over its whole row. */
.link-row a::after {
  position: absolute;
  inset: 0;
  content: "";
}

.steps {
  display: grid;
  gap: 8px;
  padding-left: 22px;
}

.steps ::marker {
  color: var(--primary);
  font-weight: 700;
}

.primary {
  background: #ccfbf1;
  color: #115e59;
}

.success {
  background: #dcfce7;
  color: #166534;
}

.warning {
  background: #fef3c7;
  color: #92400e;
}

.error {
  background: #fee2e2;
  color: var(--error);
}

.info {
  background: #dbeafe;
  color: #1d4ed8;
}

.neutral {
  background: #eef2fb;
  color: var(--body-text);
}
