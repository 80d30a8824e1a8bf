import { http } from './http';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** A name outside Latin-1 is in the percent-encoded `filename*` parameter (RFC 6266). */
function parseFileName(contentDisposition) {
  const encodedName = /filename\*=UTF-8''([^;]+)/i.exec(contentDisposition)?.[1];
  if (encodedName) return decodeURIComponent(encodedName);
  return /filename="?([^";]+)/.exec(contentDisposition)[1];
}

/** The body of a refusal also arrives as an ArrayBuffer, and RequestError needs its JSON. */
function transformResponse(body, headers, status) {
  const mimeType = headers['content-type'];
  if (status === 200) {
    const fileName = parseFileName(headers['content-disposition']);
    return { fileName, mimeType, bytes: new Uint8Array(body) };
  }
  const isJson = mimeType?.startsWith('application/json');
  return isJson ? JSON.parse(new TextDecoder().decode(body)) : null;
}

/** @returns {Promise<{ fileName: string, mimeType: string, bytes: Uint8Array }>} */
export function fetchFile(path, params) {
  return http.get(path, {
    params,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    transformResponse,
  });
}
