/* Smultron's colours and type, applied to Tabler's components. */

@font-face {
  font-family: 'Familjen Grotesk';
  font-weight: 700;
  src: url('/static/FamiljenGrotesk-Bold.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('/static/Inter-Regular.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 500 700;
  src: url('/static/Inter-SemiBold.woff2');
}

:root,
[data-bs-theme='light'] {
  --page: #f5f5f7;
  --panel: #fff;
  --fill: #f5f5f7;
  --border: #e3e3e8;
  --text: #111114;
  --text-secondary: #62626a;
  --primary: #0066d6;
  --on-primary: #fff;
  --success: #17753a;
  --warning: #8a5200;
  --error: #c4262e;
  --gold: #c98a00;
  --farm-shop: #a06400;
  --second-hand: #7c4dcc;
  --fika: #cf3a78;
  --nature-reserve: #1f8148;
  --village: #b5312b;
  --other: #0e7c93;
}

[data-bs-theme='dark'] {
  --page: #000;
  --panel: #1c1c1e;
  --fill: #2a2a2d;
  --border: #38383a;
  --text: #fff;
  --text-secondary: #ababb2;
  --primary: #5aabff;
  --on-primary: #04203f;
  --success: #4cd471;
  --warning: #ffb340;
  --error: #ff8a85;
  --gold: #ffc53d;
  --farm-shop: #e5a93c;
  --second-hand: #b394f2;
  --fika: #f57fb0;
  --nature-reserve: #5ccb8a;
  --village: #f2827a;
  --other: #4cc3db;
}

html {
  margin: 0;
  scrollbar-gutter: auto;
  scroll-padding: 96px;
}

.container-xl {
  --tblr-gutter-x: 32px;
}
body {
  --tblr-body-color: var(--text);
  --tblr-body-bg: var(--page);
  --tblr-primary: var(--primary);
  --tblr-primary-fg: var(--on-primary);
  --tblr-secondary: var(--text-secondary);
  --tblr-danger: var(--error);
  --tblr-border-color: var(--border);
  --tblr-border-color-translucent: var(--border);
  --tblr-border-radius: 12px;
  --tblr-border-radius-lg: 14px;
  --tblr-bg-forms: var(--fill);
  --tblr-bg-surface: var(--panel);
  --tblr-bg-surface-tertiary: var(--fill);
  --tblr-font-sans-serif: Inter, system-ui, sans-serif;
  --tblr-body-font-family: var(--tblr-font-sans-serif);
  font: 15px/1.45 var(--tblr-font-sans-serif);
  overflow-wrap: break-word;
}

h1,
h2,
.brand,
.place-link strong,
.totals strong {
  font-family: 'Familjen Grotesk', Inter, sans-serif;
  font-weight: 700;
}
h1 {
  margin: 0;
  font-size: 32px;
  line-height: 1.15;
  overflow-wrap: anywhere;
}
h2 {
  margin: 0 0 16px;
  font-size: 20px;
}
a,
a:hover {
  color: var(--primary);
}
code {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--fill);
  color: var(--text);
  white-space: nowrap;
}

.btn {
  flex: none;
  gap: 8px;
  min-height: 44px;
  font-size: 15px;
  box-shadow: none;
}
a.btn,
a.btn:hover {
  color: var(--tblr-btn-color);
}
.btn:disabled {
  border-color: var(--border);
}
.btn-primary {
  --tblr-btn-hover-bg: color-mix(in srgb, var(--primary) 88%, var(--text));
}
.form-control,
.form-select {
  min-height: 44px;
  font-size: 15px;
  box-shadow: none;
}
.form-control::placeholder {
  color: var(--text-secondary);
}
.form-control.is-invalid,
.form-select.is-invalid {
  padding-right: 1rem;
  border-color: var(--error);
}
.form-select.is-invalid:not([multiple]):not([size]) {
  --tblr-form-select-bg-icon: none;
}
.form-control.is-invalid {
  background-image: none;
}
.form-control::file-selector-button {
  min-height: 42px;
  background: var(--border);
}
.form-label {
  margin-bottom: 6px;
  font-size: 13px;
}
.form-hint,
.form-check-description {
  margin-top: 4px;
  font-size: 13px;
}
.form-check-description {
  margin-top: 0;
}
.form-check-input[type='checkbox'] {
  border-color: var(--text-secondary);
  border-radius: 6px;
}
.form-check-input:checked {
  background-color: #0066d6;
}

.table {
  margin: 0;
  color: var(--text);
}
.table > :not(caption) > * > * {
  border-color: var(--border);
}
.table thead th {
  background: none;
  font-size: 13px;
  letter-spacing: 0;
  text-transform: none;
}
.table th:first-child,
.table td:first-child {
  padding-left: 24px;
}
.table th:last-child,
.table td:last-child {
  padding-right: 24px;
}
.table tbody tr:last-child td {
  border-bottom: 0;
}
