import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';

import type { Request, Response } from 'express';

/** A response body that is serialised and compressed once and then sent to many clients. */
export class SerializedJson<Body> {
  /** Ties the bytes to the route's response type; it has no run-time value. */
  declare readonly bodyType: Body;
  /** The only stored encoding: nearly every client accepts it, and caches hold far more entries. */
  readonly gzipBytes: Buffer;
  readonly etag: string;

  constructor(body: Body) {
    const bytes = Buffer.from(JSON.stringify(body));
    // The copy releases the rest of zlib's 16 KiB output buffer.
    this.gzipBytes = Buffer.from(gzipSync(bytes));
    this.etag = `W/"${createHash('sha1').update(bytes).digest('base64url')}"`;
  }
}

/** Express answers 304 when the request's If-None-Match equals the ETag. */
export function sendSerializedJson(
  request: Request,
  response: Response,
  { gzipBytes, etag }: SerializedJson<unknown>,
): void {
  response.type('json').vary('Accept-Encoding').set({ ETag: etag, 'Cache-Control': 'no-cache' });
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipBytes);
  else response.send(gunzipSync(gzipBytes));
}
