@tailwind base;
@tailwind components;
@tailwind utilities;

/* The rules below apply in the browser only: NativeWind compiles only class selectors for phones. */
html {
  --hover-brightness: 0.95;
  background-color: var(--color-page);
  scrollbar-color: var(--color-control) transparent;
}

html.dark {
  --hover-brightness: 1.18;
}

html * {
  scrollbar-width: thin;
}

html :focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

html input::placeholder,
html textarea::placeholder {
  color: var(--color-muted);
}

/* A text field shows focus on the border of its container. */
html input:focus-visible,
html textarea:focus-visible {
  outline: none;
}
