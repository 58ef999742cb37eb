import { readFile } from 'node:fs/promises';

import * as z from 'zod';

import { runScenario } from './run-scenario';
import { scenarioSchema } from './scenario';

async function simulateFile(path: string | undefined): Promise<void> {
  if (!path) throw new Error('Usage: npm run simulate -- FILE');
  const text = new TextDecoder().decode(await readFile(path));
  const scenario = scenarioSchema.parse(JSON.parse(text));
  await runScenario(scenario, (result) => console.log(JSON.stringify(result)));
}

simulateFile(process.argv[2]).catch((error: Error) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  process.exitCode = 1;
});
