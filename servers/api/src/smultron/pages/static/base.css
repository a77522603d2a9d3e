@font-face {
  font-family: 'Familjen Grotesk';
  font-weight: 700;
  font-display: swap;
  src: url('FamiljenGrotesk-Bold.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('Inter-Regular.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('Inter-SemiBold.woff2');
}

:root {
  color-scheme: light;
  --background: #ffffff;
  --backdrop: #f5f5f7;
  --surface: #f5f5f7;
  --border: #e3e3e8;
  --text: #111114;
  --text-secondary: #62626a;
  --primary: #0066d6;
  --on-primary: #ffffff;
  --primary-tint: #ebf3fc;
  --success: #17753a;
  --error: #c4262e;
  --scene: url('scene.jpg');
}

/* The dark values appear twice because older web views lack light-dark(). */
:root[data-theme='dark'] {
  color-scheme: dark;
--background: #000000; --backdrop: #000000; --surface: #1c1c1e; --border: #38383a; --text: #ffffff; --text-secondary: #ababb2; --primary: #5aabff; --on-primary: #04203f; --primary-tint: #10243a; --success: #4cd471; --error: #ff6b66; --scene: url('scene-dark.jpg');
}

@media (prefers-color-scheme: dark) {
  :root:not([data-theme='light']) {
    color-scheme: dark;
--background: #000000; --backdrop: #000000; --surface: #1c1c1e; --border: #38383a; --text: #ffffff; --text-secondary: #ababb2; --primary: #5aabff; --on-primary: #04203f; --primary-tint: #10243a; --success: #4cd471; --error: #ff6b66; --scene: url('scene-dark.jpg');
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.55 Inter, system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  overflow-wrap: break-word;
}

h1, h2, header {
  font-family: 'Familjen Grotesk', system-ui, sans-serif;
  font-weight: 700;
  line-height: 1.15;
}

h1 {
  margin: 0 0 8px;
  font-size: clamp(1.5rem, 7.6vw, 2rem);
  letter-spacing: -0.02em;
}

h2 {
  margin: 32px 0 8px;
  font-size: 1.25rem;
}

p {
  margin: 0 0 12px;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.note {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

footer {
  padding: 8px 16px 24px;
  font-size: 0.875rem;
  text-align: center;
}

footer a {
  display: inline-block;
  padding: 11px 6px;
  color: var(--text-secondary);
}

footer a[aria-current] {
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}

