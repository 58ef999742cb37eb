import path from 'node:path';

import { test } from '../support/fixtures';
import { doubleTextSize } from '../support/large-text';
import { listScenes, listViewports, openScene, waitUntilSettled } from '../support/scenes';

const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';

for (const scene of listScenes()) {
  test(scene.name, async ({ page, app }) => {
    async function captureVariant(variant: string) {
      await waitUntilSettled(page);
      await page.screenshot({
        path: path.join(outputDirectory, `${scene.name}.${variant}.png`),
        style: '.system-toast { display: none } * { outline: none !important }',
      });
    }

    await openScene(scene, page, app);
    for (const viewport of listViewports(scene)) {
      await app.setViewport(viewport);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await captureVariant(`${viewport}.${colorScheme}`);
      }
    }

    if (!listViewports(scene).includes('phone')) return;
    await app.setViewport('smallPhone');
    await waitUntilSettled(page);
    await doubleTextSize(page);
    await captureVariant('smallPhone.largeText');
  });
}
