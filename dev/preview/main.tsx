import type { ScenarioName } from '../sampleData/scenarios';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';

import { seedStorage } from '../sampleData/seedStorage';
import { setFontScale } from './fontScale';
import { createPreviewServices } from './previewServices';

const options = window.previewOptions ?? {};
const services = createPreviewServices(options);

const scenario = new URLSearchParams(location.search).get('scenario') as ScenarioName | null;
if (scenario) {
  await seedStorage(services.storage, services.clock, { ...options.seed, scenario });
  // Without the query, a reload keeps the journal instead of seeding it again.
  history.replaceState(null, '', location.pathname);
}

window.previewServices = services;
window.setFontScale = setFontScale;
window.parent.dispatchEvent(new Event('previewServicesReady'));

// Skia's modules read CanvasKit when they are evaluated, so the app is imported after it has loaded.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
const { App } = await import('@niyam/app/App');

createRoot(document.querySelector('#root')!).render(<App services={services} />);
