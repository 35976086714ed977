import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(publicUrl: string): RequestHandler {
  // A display on a church's LAN can use plain HTTP, where upgrading requests would break the page.
  const isHttps = publicUrl.startsWith('https:');
  return helmet({
    strictTransportSecurity: isHttps,
    crossOriginOpenerPolicy: isHttps,
    contentSecurityPolicy: {
      directives: {
        // SQLite runs as WebAssembly in browsers.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
}
