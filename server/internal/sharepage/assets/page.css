/* Inter's ASCII characters and apostrophe, under the license in OFL.txt. */
@font-face {
  font-family: Inter;
  font-display: swap;
  src: url('page.regular.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('page.bold.woff2');
}

:root {
  --background: #ffffff;
  --surface: #f5f6fa;
  --border: #e3e6ef;
  --text: #12162a;
  --text-muted: #596078;
  --accent: #3b4fe0;
  --on-accent: #ffffff;
  --accent-tint: #e7eaff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1120;
    --surface: #191d31;
    --border: #2b304a;
    --text: #f2f4fc;
    --text-muted: #a2a9c2;
    --accent: #9aa8ff;
    --on-accent: #0e1120;
    --accent-tint: #252c58;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 440px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 20px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 Inter,
    system-ui,
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.125rem;
  font-weight: 700;
}

main {
  display: grid;
  flex: 1;
  align-content: center;
  gap: 24px;
}

h1 {
  margin-bottom: 8px;
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  margin-bottom: 12px;
  font-size: 1rem;
  font-weight: 700;
}

p,
footer {
  color: var(--text-muted);
}

footer,
.stores p {
  font-size: 0.8125rem;
}

footer {
  text-align: center;
  text-wrap: balance;
}

.button {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: 50px;
  padding: 8px 16px;
  border-radius: 12px;
  background: var(--accent-tint);
  color: var(--accent);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button:hover,
.button:active {
  opacity: 0.85;
}

.button:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.primary {
  margin-top: 20px;
  background: var(--accent);
  color: var(--on-accent);
}

.stores {
  padding-top: 20px;
  border-top: 1px solid var(--border);
}

.stores div {
  display: flex;
  gap: 8px;
  margin-bottom: 12px;
}

/* A drawing of a chord sheet: bars stand for words. */
.sheet {
  display: grid;
  gap: 12px;
  padding: 24px;
  border-radius: 16px;
  background: var(--surface);
}

.sheet p {
  display: flex;
  align-items: end;
  gap: 8px;
}

.sheet p:nth-of-type(2) {
  width: 78%;
}

.sheet span {
  flex: 2;
}

.sheet span:nth-child(odd) {
  flex: 3;
}

.sheet b {
  color: var(--accent);
}

.sheet i {
  display: block;
  height: 10px;
  border-radius: 5px;
  background: var(--text-muted);
  opacity: 0.25;
}

.sheet .heading {
  width: 45%;
  height: 14px;
  border-radius: 7px;
  opacity: 0.6;
}
