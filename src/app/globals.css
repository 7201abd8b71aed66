@layer theme, base, seed-base, components, utilities;
@import "pretendard/dist/web/variable/pretendardvariable-dynamic-subset.css";
@import "@seed-design/css/base.layered.css";
@import "tailwindcss" source("..");
@import "@seed-design/tailwind4-theme";
@import "./brand.css";

@theme {
  --font-sans: "Pretendard Variable", system-ui, sans-serif;
}

@layer base {
  /* Keeps whatever takes the focus out from under the top bar. */
  html {
    @apply scroll-pt-20;
  }

  body {
    @apply bg-bg-layer-default t4-regular text-fg-neutral antialiased;
    overflow-wrap: break-word;
  }

  /* Korean names would otherwise break between syllables. */
  h1,
  h2 {
    word-break: keep-all;
  }

  * {
    @apply border-stroke-neutral-muted;
  }

  :focus-visible {
    outline: 2px solid var(--seed-color-bg-brand-solid);
    outline-offset: 2px;
  }

  button:enabled,
  select:enabled {
    cursor: pointer;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none;
    transition: none;
  }
}
