import { randomBytes, randomUUID } from 'node:crypto';
import { eventually } from '../../test/eventually.ts';

/** Speaks to the import API as one phone does. */
export function deviceAt(url: string, key = randomBytes(32).toString('hex')) {
  async function call(method: string, path: string, body?: object) {
    const isFile = body instanceof Uint8Array;
    const type = isFile ? 'application/octet-stream' : 'application/json';
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: { 'x-device-key': key, ...(body && { 'content-type': type }) },
      body: isFile ? Buffer.from(body) : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: isJson ? JSON.parse(text) : text };
  }
  const offer = async () => (await call('GET', '/purchases')).body;

  function job(id: string = randomUUID()) {
    const path = `/imports/${id}`;
    const get = () => call('GET', path);
    return {
      id,
      get,
      create: (fileKind = 'photo') => call('PUT', path, { fileKind }),
      pay: async (priceCents?: number) =>
        call('POST', `${path}/purchase`, { priceCents: priceCents ?? (await offer()).priceCents }),
      upload: (file: string | Uint8Array, number = 0) =>
        call('PUT', `${path}/files/${number}`, Buffer.from(file)),
      read: (request = {}) => call('POST', `${path}/extract-calendar`, { files: 1, ...request }),
      page: (number: number) => call('GET', `${path}/pages/${number}`),
      end: () => call('DELETE', path),
      settled: () =>
        eventually(async () => {
          const { body } = await get();
          if (body.state === 'processing') throw new Error('The job is still processing.');
          return body;
        }),
    };
  }

  async function uploaded(file: string | Uint8Array, fileKind = 'photo') {
    const started = job();
    await started.create(fileKind);
    await started.pay();
    await started.upload(file);
    return started;
  }

  async function reading(file: string | Uint8Array, fileKind = 'photo') {
    const started = await uploaded(file, fileKind);
    await started.read();
    return started;
  }

  return { key, call, offer, job, uploaded, reading };
}
