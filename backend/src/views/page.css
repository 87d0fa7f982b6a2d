:root {
  color-scheme: light dark;
  --primary: #0a7189;
  --on-primary: #ffffff;
  --primary-container: #e0f2f6;
  --background: #f4f6f7;
  --surface: #ffffff;
  --text: #11181c;
  --secondary-text: #56626a;
  --error: #c22e1f;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #4cc3df;
    --on-primary: #11181c;
    --primary-container: #12333b;
    --background: #121212;
    --surface: #1e1e1e;
    --text: #e8eaeb;
    --secondary-text: #a3adb3;
    --error: #ff8a7a;
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 8vh 1rem 2rem;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  margin: 0 1.5rem 1rem;
  color: var(--primary);
  font-size: 1.25rem;
  font-weight: 700;
}

main {
  padding: 1.5rem;
  border-radius: 1rem;
  background: var(--surface);
  box-shadow: 0 2px 12px rgb(0 0 0 / 8%);
}

h1 {
  margin: 0;
  font-size: 1.5rem;
  line-height: 1.25;
}

p {
  margin: 0.75rem 0 0;
}

label {
  display: block;
  margin: 1rem 0 0.25rem;
  font-weight: 600;
}

input,
.button {
  display: block;
  width: 100%;
  padding: 0.875rem 1rem;
  border-radius: 0.75rem;
  font: inherit;
}

input {
  border: 1px solid var(--secondary-text);
  background: none;
  color: inherit;
}

input[aria-invalid='true'] {
  border: 2px solid var(--error);
}

.button {
  margin-top: 1.25rem;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.email {
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
  background: var(--primary-container);
  font-weight: 600;
}

.error {
  margin-top: 0.25rem;
  color: var(--error);
}

footer {
  margin: 1rem 1.5rem 0;
  color: var(--secondary-text);
  font-size: 0.875rem;
}
