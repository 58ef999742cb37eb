import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { AppDriver, OpenOptions } from './app-driver';
import type { ViewportName } from './viewports';

const SCENE_DIRECTORY = path.join(__dirname, '../screenshots');

/** One state of one screen. The steps run at the first of `viewports`. */
export type Scene = Omit<OpenOptions, 'viewport'> & {
  name: string;
  /** By default phone and tablet. */
  viewports?: ViewportName[];
  /** Adds the tablet in portrait. */
  hasTwoPanes?: boolean;
  runSteps?: (fixtures: { page: Page; app: AppDriver }) => Promise<unknown>;
};

/** Collects the `scenes` export of each *.screens.ts file. */
export function listScenes(): Scene[] {
  const loadModule = createRequire(__filename);
  return readdirSync(SCENE_DIRECTORY)
    .filter((name) => name.endsWith('.screens.ts'))
    .flatMap(
      (name) => (loadModule(path.join(SCENE_DIRECTORY, name)) as { scenes: Scene[] }).scenes,
    );
}

export function listViewports({
  viewports = ['phone', 'tablet'],
  hasTwoPanes,
}: Scene): ViewportName[] {
  return hasTwoPanes ? [...viewports, 'tabletPortrait'] : viewports;
}

/** Waits for fonts, and until the DOM has not changed for 400 ms. */
export function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise<void>((resolve) => {
      const finish = () => {
        observer.disconnect();
        resolve();
      };
      let timer = setTimeout(finish, 400);
      const observer = new MutationObserver(() => {
        clearTimeout(timer);
        timer = setTimeout(finish, 400);
      });
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      // A spinner never stops changing.
      setTimeout(finish, 5000);
    });
  });
}

export async function openScene(scene: Scene, page: Page, app: AppDriver): Promise<void> {
  await app.open({ ...scene, viewport: listViewports(scene)[0] });
  await waitUntilSettled(page);
  await scene.runSteps?.({ page, app });
}
