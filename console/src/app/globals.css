@import 'tailwindcss' source('..');

@theme static {
  --color-*: initial;
  --color-white: #ffffff;
  --color-brand: #2e7d32;
  --color-brand-deep: #00592d;
  --color-tint: #f0f8f0;
  --color-page: #f9fafb;
  --color-fill: #f5f5f5;
  --color-line: #e4e7ec;
  --color-edge: #8a919e;
  --color-ink: #333333;
  --color-muted: #666666;
  --color-good: #047857;
  --color-good-fill: #d1fae5;
  --color-moving: #1d4ed8;
  --color-moving-fill: #dbeafe;
  --color-waiting: #92400e;
  --color-waiting-fill: #fef3c7;
  --color-bad: #b91c1c;
  --color-bad-fill: #fee2e2;
  --color-pickup: #e64a19;
  --color-drop: #2e7d32;
  --color-partner: #1976d2;
  --color-land: #eef2ec;
  --color-grid: #e1e7de;
  --font-sans: 'Outfit Variable', 'Noto Sans Bengali', system-ui, sans-serif;
  --font-phone: system-ui, sans-serif;
  --shadow-float: 0 2px 4px rgb(0 0 0 / 10%);
}

@layer base {
  * {
    @apply border-line;
  }
  html {
    @apply scroll-pt-20 text-ink antialiased;
    color-scheme: only light;
    word-spacing: 0.06em;
  }
  button:enabled,
  summary {
    @apply cursor-pointer;
  }
  :focus-visible {
    @apply outline-2 outline-offset-2 outline-brand;
  }
  ::placeholder {
    @apply text-muted;
  }
}

@layer components {
  .link {
    @apply font-medium text-brand underline underline-offset-2 hover:text-brand-deep;
  }
  .control {
    @apply min-h-11 w-full rounded-lg border border-edge bg-white px-3.5 py-2 disabled:bg-fill aria-invalid:border-bad;
  }
  /* The class names that Ionicons puts inside its drawings. */
  .ionicon {
    @apply size-full fill-current;
  }
  .ionicon-fill-none {
    @apply fill-none stroke-current;
  }
  .ionicon-stroke-width {
    @apply stroke-current stroke-32;
  }
}

/* Outside a layer, because Leaflet's own sheet is. */
.map .leaflet-container {
  @apply bg-land text-xs;
  font-family: inherit;
}
.map .leaflet-tooltip {
  @apply w-max max-w-64 rounded-lg border-0 px-2.5 text-sm whitespace-pre-line text-ink shadow-float;
}
.map .leaflet-control-attribution a {
  @apply text-ink underline;
}
.map-grid {
  background:
    linear-gradient(var(--color-grid) 1px, transparent 0) 0 0 / 64px 64px,
    linear-gradient(90deg, var(--color-grid) 1px, transparent 0) 0 0 / 64px 64px;
}
