/* The fonts are subsets that hold the printable ASCII characters. */
@font-face {
  font-family: 'Caveat';
  font-weight: 500;
  font-display: swap;
  src: url('fonts/Caveat_500Medium.woff2');
}
@font-face {
  font-family: 'Cormorant Garamond';
  font-weight: 600;
  font-display: swap;
  src: url('fonts/CormorantGaramond_600SemiBold.woff2');
}
@font-face {
  font-family: 'Cormorant Garamond';
  font-style: italic;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/CormorantGaramond_500Medium_Italic.woff2');
}
@font-face {
  font-family: 'DM Sans';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/DMSans_400Regular.woff2');
}
@font-face {
  font-family: 'DM Sans';
  font-weight: 600;
  font-display: swap;
  src: url('fonts/DMSans_600SemiBold.woff2');
}

:root {
  color-scheme: dark;
  --background: #0a0a0f;
  --surface: #14131a;
  --border: rgb(255 255 255 / 8%);
  --accent: #e6b47a;
  --accent-glow: rgb(230 180 122 / 22%);
  --accent-tint: rgb(230 180 122 / 8%);
  --text-primary: #f0ede8;
  --text-secondary: #bfb8ab;
  --paper: #efe7d6;
  --paper-rule: #dcd3c0;
  --ink: #26284a;
  --serif: 'Cormorant Garamond', Georgia, serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100dvh;
  background: radial-gradient(90% 420px at 50% 60px, var(--accent-tint), transparent) no-repeat
    var(--background);
  color: var(--text-secondary);
  font:
    0.9375rem / 1.53 'DM Sans',
    system-ui,
    sans-serif;
}

h1 {
  color: var(--accent);
  font: 600 2.625rem / 1.1 var(--serif);
}

.question {
  font: italic 500 1.5rem / 1.25 var(--serif);
}

.label {
  color: var(--accent);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 2px;
  text-transform: uppercase;
}

.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 24px;
  border-radius: 999px;
  background: var(--accent);
  color: var(--background);
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button:hover {
  opacity: 0.9;
}

.button:active {
  opacity: 0.75;
}

:focus-visible {
  outline: 2px solid var(--text-primary);
  outline-offset: 3px;
}
