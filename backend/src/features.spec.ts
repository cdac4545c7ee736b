import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { expect, test } from 'vitest';

function importsByFeature() {
  const imports = new Map();
  for (const file of readdirSync(import.meta.dirname, { recursive: true })) {
    if (!file.includes(sep) || !/(?<!\.spec)\.ts$/.test(file)) continue;
    const feature = file.split(sep)[0];
    const source = readFileSync(join(import.meta.dirname, file), 'utf8');
    const named = [...source.matchAll(/from '\.\.\/([\w-]+)\//g)].map(([, name]) => name);
    imports.set(feature, [...(imports.get(feature) ?? []), ...named]);
  }
  return imports;
}

test('features do not import each other in a circle', () => {
  const imports = importsByFeature();
  expect(imports.get('dispatch')).toContain('orders');
  const cleared = new Set();
  const visit = (feature, path) => {
    expect(path, [...path, feature].join(' > ')).not.toContain(feature);
    if (cleared.has(feature)) return;
    for (const next of new Set(imports.get(feature))) visit(next, [...path, feature]);
    cleared.add(feature);
  };
  for (const feature of imports.keys()) visit(feature, []);
});
