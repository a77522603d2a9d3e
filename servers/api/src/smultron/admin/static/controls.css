/* Labels and messages */
.label {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 8px;
  background: color-mix(in srgb, currentcolor 11%, var(--panel));
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.label-neutral {
  color: var(--text-secondary);
}
.label-warning {
  color: var(--warning);
}
.label-success,
.notice-success {
  color: var(--success);
}
.label-error,
.notice-error,
.field-error {
  color: var(--error);
}
.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 16px;
  padding: 14px 16px;
  border-radius: 14px;
  background: color-mix(in srgb, currentcolor 10%, var(--panel));
  font-weight: 600;
}
.notice a {
  color: inherit;
  text-decoration: underline;
}
.gem,
.stars {
  color: var(--gold);
  font-size: 13px;
}
.empty-state {
  padding: 56px 16px;
  text-align: center;
}
.empty-state h2 {
  margin: 16px 0 4px;
}
.empty-state p {
  color: var(--text-secondary);
}
.empty-state-icon {
  display: inline-grid;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--primary) 12%, transparent);
  color: var(--primary);
  font-size: 24px;
}

/* Forms */
.field {
  min-width: 0;
  margin-bottom: 16px;
}
.field-error {
  margin-top: 4px;
  font-size: 13px;
}
.field-row,
.language-grid,
.weekday-grid,
.hours-grid,
.checkbox-grid {
  display: grid;
  column-gap: 12px;
}
.field-row {
  grid-template-columns: 1fr 1fr;
}
.checkbox-grid {
  grid-template-columns: repeat(auto-fill, minmax(200px, 1fr));
}
.checkbox-grid legend {
  float: none;
}
.language-grid {
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
}
.language-grid textarea {
  font-size: 14px;
}
.weekday-grid {
  grid-template-columns: repeat(auto-fit, minmax(120px, 1fr));
}
.hours-grid {
  grid-template-columns: 3fr 2fr 170px;
}
.sign-in {
  display: grid;
  grid-template-columns: 1fr minmax(440px, 40%);
  min-height: 100vh;
  background: var(--panel);
}
.sign-in-scene {
  background: url('/static/scene.jpg') 72% center / cover;
}
[data-bs-theme='dark'] .sign-in-scene {
  background-image: url('/static/scene-dark.jpg');
}
.sign-in-form {
  place-self: center;
  width: min(360px, 100% - 32px);
  padding-block: 32px;
  text-align: center;
}
.sign-in-form h1 {
  margin: 12px 0 4px;
}
.sign-in-form .field,
.sign-in-form .notice {
  text-align: left;
}
.sign-in-form .form-hint {
  margin-top: 16px;
}

@media (max-width: 860px) {
  .hours-grid,
  .sign-in {
    grid-template-columns: minmax(0, 1fr);
  }
  .sign-in {
    grid-template-rows: 220px auto;
  }
  .sign-in-form {
    align-self: start;
  }
}
