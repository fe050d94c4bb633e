/** The page around the phone frame. It reaches the app's stand-ins through the iframe's window. */
import type { PreviewServices } from './previewServices';

import { TEST_LOGIN } from '../emulators/config';

const frame = document.querySelector('iframe')!;
const offlineCheckbox = document.querySelector<HTMLInputElement>('#offline')!;
const denyNotificationsCheckbox = document.querySelector<HTMLInputElement>('#deny-notifications')!;

function getServices(): PreviewServices | undefined {
  return frame.contentWindow?.previewServices;
}

function loadApp(query: string): void {
  frame.src = `/app.html${query}`;
}

function applyCheckboxes(): void {
  const services = getServices();
  if (!services) return;
  services.connectivity.setOnline(!offlineCheckbox.checked);
  services.notifications.permission = denyNotificationsCheckbox.checked ? 'denied' : 'granted';
  // The app reads the permission when it returns to the foreground.
  frame.contentDocument?.dispatchEvent(new Event('visibilitychange'));
}

document.querySelector('#test-email')!.textContent = TEST_LOGIN.email;
document.querySelector('#test-password')!.textContent = TEST_LOGIN.password;
document.querySelector('#load-sample')!.addEventListener('click', () => loadApp('?scenario=sample'));
document.querySelector('#reset')!.addEventListener('click', () => loadApp('?scenario=fresh'));
document.querySelector('#fail-write')!.addEventListener('click', () => getServices()?.storage.failNextWrite());
document.addEventListener('change', applyCheckboxes);
window.addEventListener('previewServicesReady', applyCheckboxes);

loadApp(location.search);
// Without the query, a reload keeps the journal instead of seeding it again.
history.replaceState(null, '', '/');
