// node simulation/run.js shift [--deliveries N] [--partners N] [--seed N]
// node simulation/run.js wire [--pocketed]
// Prints one line of JSON.
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createVitest } from 'vitest/node';

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: {
    deliveries: { type: 'string', default: '200' },
    partners: { type: 'string', default: '8' },
    seed: { type: 'string', default: '1' },
    pocketed: { type: 'boolean', default: false },
  },
});

// Vitest's loader, because the backend's decorators need more than type stripping.
const vitest = await createVitest('test', { root: join(import.meta.dirname, '..'), watch: false });
const load = (file) => vitest.import(join(import.meta.dirname, file));

const report =
  positionals[0] === 'wire'
    ? await (await load('wire.ts')).measureWire(values)
    : await (
        await load('shift.ts')
      ).simulateShift({
        seed: Number(values.seed),
        deliveries: Number(values.deliveries),
        partners: Number(values.partners),
      });

console.log(JSON.stringify(report));
await vitest.close();
process.exit(report.violations?.length ? 1 : 0);
