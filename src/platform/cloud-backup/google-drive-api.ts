// Calls the Drive REST API directly. react-native-cloud-storage needs two requests for each file's
// size, creates an empty file before it uploads, and drops the reason for which an upload failed.
import * as v from 'valibot';

import { concatBytes } from '@/lib/backup/concat-bytes';
import { BackupStoreError, type BackupStoreFailure } from '@/services/backup-store';

import type { GoogleAccount } from './google-account';

const FILES_URL = 'https://www.googleapis.com/drive/v3/files';
const UPLOAD_URL = 'https://www.googleapis.com/upload/drive/v3/files?uploadType=multipart';
const APP_DATA_DIRECTORY = 'appDataFolder';
const MAX_PAGE_SIZE = 1000;

const driveFileSchema = v.object({
  id: v.string(),
  name: v.string(),
  // Drive sends 64-bit integers as strings.
  size: v.pipe(v.optional(v.string(), '0'), v.toNumber()),
});
const filePageSchema = v.object({
  files: v.array(driveFileSchema),
  nextPageToken: v.optional(v.string()),
});

type DriveFile = v.InferOutput<typeof driveFileSchema>;

interface DriveRequest {
  method?: 'POST' | 'DELETE';
  headers?: Record<string, string>;
  body?: Uint8Array<ArrayBuffer>;
}

interface DriveResponse {
  status: number;
  body: Uint8Array;
}

async function fetchWithToken(
  accessToken: string,
  url: string,
  request: DriveRequest,
): Promise<DriveResponse> {
  try {
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    const response = await fetch(url, { ...request, headers, credentials: 'omit' });
    return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
  } catch (cause) {
    throw new BackupStoreError('offline', { cause });
  }
}

function classifyResponse(status: number, responseText: string): BackupStoreFailure {
  if (status === 401) return 'signed-out';
  if (status === 404) return 'not-found';
  return responseText.includes('"storageQuotaExceeded"') ? 'storage-full' : 'refused';
}

/** Resolves to the response body. A token expires after an hour, so a 401 is retried once. */
async function sendRequest(
  account: GoogleAccount,
  url: string,
  request: DriveRequest = {},
): Promise<Uint8Array> {
  const accessToken = await account.getAccessToken();
  let response = await fetchWithToken(accessToken, url, request);
  if (response.status === 401)
    response = await fetchWithToken(await account.refreshAccessToken(accessToken), url, request);
  if (response.status < 300) return response.body;

  const responseText = new TextDecoder().decode(response.body);
  const cause = new Error(`Drive responded with status=${response.status}: ${responseText}`);
  throw new BackupStoreError(classifyResponse(response.status, responseText), { cause });
}

/** Lists every file, or those with this name, oldest first. Drive allows duplicate names. */
export async function listDriveFiles(account: GoogleAccount, name?: string): Promise<DriveFile[]> {
  const query = new URLSearchParams({
    spaces: APP_DATA_DIRECTORY,
    fields: 'nextPageToken,files(id,name,size)',
    orderBy: 'createdTime',
    pageSize: String(MAX_PAGE_SIZE),
  });
  if (name) query.set('q', `name = '${name}'`);

  const files: DriveFile[] = [];
  while (true) {
    const body = await sendRequest(account, `${FILES_URL}?${query}`);
    const page = v.parse(filePageSchema, JSON.parse(new TextDecoder().decode(body)));
    files.push(...page.files);
    if (!page.nextPageToken) return files;
    query.set('pageToken', page.nextPageToken);
  }
}

/** Sends the name and the content in one request, so a failed upload leaves no empty file. */
export async function createDriveFile(
  account: GoogleAccount,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  // The boundary must not occur in bytes.
  const boundary = `tallyslip-${Math.random().toString(36).slice(2)}`;
  const metadata = JSON.stringify({ name, parents: [APP_DATA_DIRECTORY] });
  const encoder = new TextEncoder();
  const prefix = encoder.encode(
    `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n${metadata}\r\n` +
      `--${boundary}\r\nContent-Type: application/octet-stream\r\n\r\n`,
  );
  const suffix = encoder.encode(`\r\n--${boundary}--`);

  const body = new Uint8Array(concatBytes([prefix, bytes, suffix]));
  const headers = { 'Content-Type': `multipart/related; boundary=${boundary}` };
  await sendRequest(account, UPLOAD_URL, { method: 'POST', headers, body });
}

export function downloadDriveFile(account: GoogleAccount, fileId: string): Promise<Uint8Array> {
  return sendRequest(account, `${FILES_URL}/${fileId}?alt=media`);
}

/** Skips a file that has already been deleted. */
export async function deleteDriveFiles(account: GoogleAccount, files: DriveFile[]): Promise<void> {
  for (const { id } of files) {
    try {
      await sendRequest(account, `${FILES_URL}/${id}`, { method: 'DELETE' });
    } catch (error) {
      if (!(error instanceof BackupStoreError && error.failure === 'not-found')) throw error;
    }
  }
}
