import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { once } from 'es-toolkit';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/v2/https';

const MIN_COMPRESSED_BYTES = 1024;

/** A response that is serialized and compressed once, however many times it is sent. */
export class JsonReply<Body> {
  private readonly plainBytes: Buffer;
  private readonly gzippedBytes: Buffer | null;
  /** Weak, because it stands for both encodings. */
  private readonly getEtag = once(() => `W/"${createHash('sha1').update(this.plainBytes).digest('base64url')}"`);

  constructor(
    body: Body,
    private readonly getCacheControl: () => string = () => 'no-store',
  ) {
    this.plainBytes = Buffer.from(JSON.stringify(body));
    this.gzippedBytes = this.plainBytes.length >= MIN_COMPRESSED_BYTES ? gzipSync(this.plainBytes) : null;
  }

  /** The Functions Framework turns off Express's own ETags. Express still answers 304 to a request that has this one. */
  sendTo(request: Request, response: Response): void {
    response.type('json').vary('Accept-Encoding').set('Cache-Control', this.getCacheControl());
    if (request.method === 'GET') response.set('ETag', this.getEtag());
    if (this.gzippedBytes && request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(this.gzippedBytes);
    } else {
      response.send(this.plainBytes);
    }
  }
}
