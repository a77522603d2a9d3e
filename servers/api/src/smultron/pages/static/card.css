.card figure {
  position: relative;
  margin: 0;
}

.card figcaption {
  position: absolute;
  top: 12px;
  right: 12px;
  padding: 2px 10px;
  border-radius: 12px;
  background: rgb(0 0 0 / 60%);
  color: #ffffff;
  font-size: 0.75rem;
}

.picture {
  display: block;
  width: 100%;
  aspect-ratio: 5 / 4;
  object-fit: cover;
}

.scene {
  background: var(--scene) center / cover;
}

.card-content {
  position: relative;
  margin-top: -24px;
  padding: 56px 24px 24px;
  border-radius: 24px 24px 0 0;
  background: var(--background);
  text-align: center;
}

.card-mark {
  position: absolute;
  top: -36px;
  left: calc(50% - 36px);
  width: 72px;
  height: 72px;
  padding: 10px;
  border-radius: 20px;
  background: #ffffff;
  box-shadow: 0 6px 20px rgb(0 0 0 / 14%);
}

.town {
  font-weight: 600;
}

.lead {
  color: var(--text-secondary);
}

.button {
  display: block;
  width: 100%;
  margin: 20px 0 16px;
  padding: 13px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.destructive {
  background: var(--error);
}

.button.tinted {
  margin: 0 0 16px;
  background: var(--primary-tint);
  color: var(--primary);
}

.button-row {
  display: flex;
  gap: 8px;
}

label {
  display: block;
  margin: 20px 0 6px;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: left;
}

input {
  width: 100%;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input[aria-invalid] {
  border-color: var(--error);
}

.error {
  margin: 6px 0 0;
  color: var(--error);
  font-size: 0.875rem;
  text-align: left;
}

.summary {
  margin-top: 20px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
  font-size: 0.9375rem;
  text-align: left;
}

.summary h2 {
  margin: 0;
  font-size: 1.0625rem;
}

.summary ul {
  margin: 8px 0;
  padding-left: 20px;
}

.summary p {
  margin: 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

@media (min-width: 520px) {
  body {
    background: var(--backdrop);
  }

  .card {
    max-width: 440px;
    margin: 6vh auto 8px;
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: 24px;
  }
}

