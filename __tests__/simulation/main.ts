import { fork } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

// Fixed, so that a seed gives the same histories on every machine.
const SHARD_COUNT = 4;

function parsePositiveInteger(optionName, text) {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new Error(`--${optionName} must be a positive integer; received "${text}"`);
}

async function runSimulation() {
  const { values } = parseArgs({
    options: {
      histories: { type: 'string', default: '10000' },
      seed: { type: 'string', default: '1' },
    },
  });
  const firstSeed = parsePositiveInteger('seed', values.seed);
  const shardSize = Math.ceil(parsePositiveInteger('histories', values.histories) / SHARD_COUNT);
  const seeds = Array.from({ length: SHARD_COUNT }, (_, index) => firstSeed + index);
  console.log(`Running ${shardSize} histories with each of the seeds ${seeds.join(', ')}`);

  const totalByLabel = {};
  function addCounts(countByLabel) {
    for (const [label, count] of Object.entries(countByLabel)) {
      totalByLabel[label] = (totalByLabel[label] ?? 0) + count;
    }
  }
  const shards = seeds.map((seed) =>
    fork(require.resolve('./shard'), [`${seed}`, `${shardSize}`]).on('message', addCounts),
  );
  await Promise.all(shards.map((shard) => once(shard, 'close')));

  if (shards.some(({ exitCode }) => exitCode !== 0)) {
    process.exitCode = 1;
    return;
  }
  console.table(totalByLabel);
  console.log(`Every property held (${Math.round(process.uptime())} s)`);
}

void runSimulation();
