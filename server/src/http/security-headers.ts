import type { FastifyInstance } from 'fastify';

const PAGE_POLICY = [
  "default-src 'self'",
  // React Native for Web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  // The device, not the server, fetches a resident's own calendar link.
  "connect-src 'self' data: blob: https:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const PAGE_HEADERS = {
  'content-security-policy': PAGE_POLICY,
  'referrer-policy': 'no-referrer',
  'permissions-policy': 'geolocation=(), microphone=()',
  'x-frame-options': 'DENY',
};

/** Fixed headers, since helmet's plugin builds its own anew for each request. None of them breaks plain http. */
export function addSecurityHeaders(api: FastifyInstance, publicUrl = ''): void {
  const pageHeaders = publicUrl.startsWith('https:')
    ? { ...PAGE_HEADERS, 'strict-transport-security': 'max-age=31536000' }
    : PAGE_HEADERS;
  api.addHook('onSend', (_request, reply, _payload, done) => {
    void reply.header('x-content-type-options', 'nosniff');
    if (!reply.hasHeader('cache-control')) void reply.header('cache-control', 'no-store');
    if (String(reply.getHeader('content-type')).startsWith('text/html')) void reply.headers(pageHeaders);
    done();
  });
}
