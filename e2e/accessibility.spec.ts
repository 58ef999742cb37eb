import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SIMULATOR_PATH } from '../dev/simulator/simulator-path';
import { expect, test } from './support/fixtures';
import { doubleTextSize, listClippedElements } from './support/large-text';
import { listScenes, openScene, waitUntilSettled } from './support/scenes';

/** react-native-web leaves `aria-modal` on a modal that another one covers, and removes its role. */
function isCoveredModalAttribute(violation: string) {
  return /^aria-allowed-attr: <div [^>]*aria-modal/.test(violation);
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))
    .filter((violation) => !isCoveredModalAttribute(violation));
}

// The simulator's own page is a development tool and is left out.
for (const scene of listScenes().filter(({ route }) => route !== SIMULATOR_PATH)) {
  test(`${scene.name} is accessible`, async ({ page, app }) => {
    await openScene(scene, page, app);
    await waitUntilSettled(page);
    expect.soft(await listSeriousViolations(page), 'axe').toEqual([]);

    await app.setViewport('smallPhone');
    await waitUntilSettled(page);
    await doubleTextSize(page);
    expect(await listClippedElements(page), 'at 320 dp with 200% text').toEqual([]);
  });
}
