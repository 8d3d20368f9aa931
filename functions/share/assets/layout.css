@font-face {
  font-family: Barlow;
  font-weight: 400;
  font-display: swap;
  src: url("Barlow_400Regular.woff2");
}
@font-face {
  font-family: Barlow;
  font-weight: 600;
  font-display: swap;
  src: url("Barlow_600SemiBold.woff2");
}
@font-face {
  font-family: "Barlow Condensed";
  font-weight: 700;
  font-display: swap;
  src: url("BarlowCondensed_700Bold.woff2");
}
@font-face {
  font-family: "Barlow Condensed";
  font-weight: 700;
  font-style: italic;
  font-display: swap;
  src: url("BarlowCondensed_700Bold_Italic.woff2");
}

/* The values of themes/colors.js, which is not deployed with the functions. */
:root {
  --background: #081923;
  --surface: #0f2a38;
  --surface-raised: #163b4f;
  --border: #21485c;
  --text-primary: #ffffff;
  --text-secondary: #a9bfcb;
  --accent: #ffd85c;
  --moto: #6fd0ff;
  --mixed: #fff2c7;
  --success: #5be3a4;
  --danger: #ff8a80;
  --plate-blue: #1e4fd8;
  --condensed: "Barlow Condensed", system-ui, sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 560px;
  min-height: 100dvh;
  margin: 0 auto;
  background: var(--background);
  color: var(--text-primary);
  font:
    1rem/1.4 Barlow,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  padding: 0 16px;
}

section {
  display: grid;
  gap: 8px;
}

h1 {
  font: 700 2.25rem/1.1 var(--condensed);
}

h2 {
  font: 700 1.5rem/1.2 var(--condensed);
}

p,
small {
  color: var(--text-secondary);
}

strong {
  display: block;
  color: var(--text-primary);
  font-weight: 600;
}

small {
  display: block;
  font-size: 0.875rem;
}

a {
  color: inherit;
  text-decoration: none;
}

a:active {
  opacity: 0.7;
}

.brand {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 13px 16px;
  color: var(--accent);
  font: italic 700 1.45rem/1 var(--condensed);
  text-transform: uppercase;
}

.brand img {
  width: 30px;
  height: 30px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 12px;
  padding: 12px 16px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  line-height: 44px;
}

.bottom-bar {
  position: sticky;
  bottom: 0;
  padding: 12px 16px calc(12px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--background);
}
