/** Stores the whole app in the browser, after the first screen has loaded. */
export function registerServiceWorker(): void {
  // Browsers offer service workers only on HTTPS and localhost.
  if (!('serviceWorker' in navigator)) return;
  window.addEventListener('load', () => {
    navigator.serviceWorker.register('/service-worker.js').catch(console.warn);
  });
}
