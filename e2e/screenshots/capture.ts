import path from 'node:path';

import { test } from '../support/fixtures';
import { listScenes, listViewports, openScene, waitUntilSettled } from '../support/scenes';

const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';

for (const scene of listScenes()) {
  test(scene.name, async ({ page, app }) => {
    await openScene(scene, page, app);
    for (const viewport of listViewports(scene)) {
      await app.setViewport(viewport);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await waitUntilSettled(page);
        await page.screenshot({
          path: path.join(outputDirectory, `${scene.name}.${viewport}.${colorScheme}.png`),
          style: '.system-toast { display: none } * { outline: none !important }',
        });
      }
    }
  });
}
