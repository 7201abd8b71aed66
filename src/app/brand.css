/* Where Houselights departs from SEED. The tablet's tokens are generated from this file too. */

:root {
  --seed-color-palette-carrot-100: var(--seed-color-palette-blue-100);
  --seed-color-palette-carrot-200: var(--seed-color-palette-blue-200);
  --seed-color-palette-carrot-300: var(--seed-color-palette-blue-300);
  --seed-color-palette-carrot-600: var(--seed-color-palette-blue-800);
  --seed-color-palette-carrot-700: var(--seed-color-palette-blue-900);

  /* SEED's own steps fall short of WCAG AA as text on white, or behind white text. */
  --seed-color-fg-critical: var(--seed-color-palette-red-800);
  --seed-color-fg-positive: var(--seed-color-palette-green-800);
  --seed-color-fg-warning: var(--seed-color-palette-yellow-800);
  --seed-color-bg-critical-solid: var(--seed-color-palette-red-800);
  --seed-color-bg-critical-solid-pressed: var(--seed-color-palette-red-900);
  --seed-color-bg-positive-solid: var(--seed-color-palette-green-800);
  --seed-color-bg-positive-solid-pressed: var(--seed-color-palette-green-900);

  /* The Tailwind theme names these sizes, but this release of SEED's stylesheet stops at t10. */
  --seed-font-size-t12: 2rem;
  --seed-line-height-t12: 2.625rem;
  --seed-font-size-t14: 3rem;
  --seed-line-height-t14: 3.75rem;
}

:root[data-seed-color-mode="dark-only"] {
  --seed-color-palette-carrot-100: var(--seed-color-palette-blue-100);
  --seed-color-palette-carrot-200: var(--seed-color-palette-blue-200);
  --seed-color-palette-carrot-300: var(--seed-color-palette-blue-300);
  --seed-color-palette-carrot-700: var(--seed-color-palette-blue-700);
  --seed-color-palette-carrot-800: var(--seed-color-palette-blue-800);
}
