import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** JSON is never rendered, so it needs few of a page's headers. */
export const setApiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'");
  response.setHeader('X-Content-Type-Options', 'nosniff');
  next();
};

export function createPageHeaders(publicUrl: string): RequestHandler {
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
