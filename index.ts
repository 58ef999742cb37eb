import { registerRootComponent } from 'expo';
import { createElement, lazy } from 'react';

import { createEngine } from '@/engine/create-engine';
import { createAndroidServices } from '@/platform/create-android-services';
import { CHECK_TASK_NAME, registerTasks } from '@/tasks/register-tasks';

const services = createAndroidServices(CHECK_TASK_NAME);
const engine = createEngine(services);

registerTasks({ engine, clock: services.clock, triggerSource: services.triggerSource });
void engine.start();

// Loaded at the first render, so that a headless start evaluates no screen module.
const App = lazy(async () => ({ default: (await import('@/root')).App }));

registerRootComponent(() => createElement(App, { engine, services }));
