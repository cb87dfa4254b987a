import '@/theme/unistyles';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';

import { createApp } from '@/app/App';

import { createBrowserServices } from './browser/browser-services';

const scenarioName = new URLSearchParams(location.search).get('scenario') ?? 'fresh-install';

registerRootComponent(lazy(async () => ({ default: createApp(await createBrowserServices(scenarioName)) })));
