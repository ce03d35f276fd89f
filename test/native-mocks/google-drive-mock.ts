// Replaces fetch with the part of the Drive v3 API that the app calls. Nothing reaches a network.
import { google } from './google-sign-in-mock';

// Drive may return fewer files than pageSize asks for.
const PAGE_SIZE = 2;

let fileCount = 0;

/** files is ordered by creation time. */
export const drive = { files: [], isFull: false };

export function addDriveFile(name: string, bytes: Uint8Array) {
  drive.files.push({ id: `file-${++fileCount}`, name, bytes });
}

function createResponse(status: number, body: string | Uint8Array = '') {
  return { status, arrayBuffer: async () => new Uint8Array(Buffer.from(body)).buffer };
}

export function createErrorResponse(status: number, reason: string) {
  return createResponse(status, JSON.stringify({ error: { code: status, errors: [{ reason }] } }));
}

function handleList(query: URLSearchParams) {
  if (query.get('spaces') !== 'appDataFolder')
    return createErrorResponse(403, 'insufficientScopes');
  const filterName = /^name = '(.+)'$/.exec(query.get('q'))?.[1];
  const matches = drive.files.filter(({ name }) => !filterName || name === filterName);
  if (query.get('orderBy') !== 'createdTime') matches.reverse();

  const startIndex = Number(query.get('pageToken'));
  const endIndex = startIndex + PAGE_SIZE;
  const files = matches
    .slice(startIndex, endIndex)
    .map(({ id, name, bytes }) => ({ id, name, size: String(bytes.length) }));
  const nextPageToken = endIndex < matches.length ? String(endIndex) : undefined;
  return createResponse(200, JSON.stringify({ files, nextPageToken }));
}

function handleUpload({ headers, body }) {
  if (drive.isFull) return createErrorResponse(403, 'storageQuotaExceeded');
  const [, boundary] = /^multipart\/related; boundary=(.+)$/.exec(headers['Content-Type']);
  const [metadata, content] = `\r\n${Buffer.from(body).toString('latin1')}`
    .split(`\r\n--${boundary}`)
    .slice(1, -1)
    .map((part) => part.slice(part.indexOf('\r\n\r\n') + 4));

  const { name, parents } = JSON.parse(metadata);
  if (parents[0] !== 'appDataFolder') return createErrorResponse(403, 'insufficientScopes');
  addDriveFile(name, Buffer.from(content, 'latin1'));
  return createResponse(200, '{}');
}

function handleFileRequest(fileId: string, method: string, query: URLSearchParams) {
  const file = drive.files.find(({ id }) => id === fileId);
  if (!file) return createErrorResponse(404, 'notFound');
  if (method === 'GET')
    return createResponse(200, query.get('alt') === 'media' ? file.bytes : '{}');
  drive.files = drive.files.filter(({ id }) => id !== fileId);
  return createResponse(204);
}

async function handleRequest(url: string, { method = 'GET', ...request }) {
  if (!google.isOnline) throw new Error('fetch failed: Unable to resolve host');
  if (request.headers.Authorization !== `Bearer ${google.validToken}`)
    return createErrorResponse(401, 'authError');

  const { pathname, search, searchParams } = new URL(url);
  if (`${method} ${pathname}${search}` === 'POST /upload/drive/v3/files?uploadType=multipart')
    return handleUpload(request);
  if (pathname === '/drive/v3/files') return handleList(searchParams);
  return handleFileRequest(pathname.replace('/drive/v3/files/', ''), method, searchParams);
}

beforeEach(() => {
  Object.assign(drive, { files: [], isFull: false });
  globalThis.fetch = jest.fn(handleRequest);
});
