import { z } from 'zod/v3';

import { sendRequest } from '@/api/common/client';
import { generateRandomHex } from '@/lib/random-hex';
import { readStoredValue, removeStoredValues } from '@/lib/storage';
import { writeEssentialValue } from '@/services/content-cache';
import { readServerClock } from '@/services/server-clock';
import { DAY_MS, SECOND_MS } from '@domain/common/durations';
import {
  SUBSCRIPTION_SECRET_HEADER,
  type SubscriptionInput,
  subscriptionInputSchema,
  subscriptionSecretSchema,
  type TestNotificationResult,
  testNotificationResultSchema,
} from '@domain/subscriptions/input';

const STORAGE_KEY = 'subscription';
const SECRET_BYTE_COUNT = 24;
/** Merges quick changes, and lets browser tabs converge on one secret before any is sent. */
const UPLOAD_DELAY_MS = 250;
const RETRY_DELAY_MS = 30 * SECOND_MS;
/** The server drops a subscription after a year unseen. */
const REFRESH_INTERVAL_MS = 30 * DAY_MS;

// A captive portal answers 200 with a page, which must not count as confirmation.
const emptyBodySchema = z.literal('');

const recordSchema = z.object({
  secret: subscriptionSecretSchema,
  input: subscriptionInputSchema,
  /** Null until the server has stored `input`. */
  confirmedAtMs: z.number().finite().nullable(),
});
type SubscriptionRecord = z.infer<typeof recordSchema>;

let uploadTimer: ReturnType<typeof setTimeout> | undefined;
let lastUpload = Promise.resolve();

function readRecord(): SubscriptionRecord | undefined {
  return readStoredValue(STORAGE_KEY, recordSchema);
}

function isSameInput(first: SubscriptionInput, second: SubscriptionInput): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function getSubscriptionSecret(): string {
  return readRecord()?.secret ?? generateRandomHex(SECRET_BYTE_COUNT);
}

function scheduleUpload(delayMs: number): void {
  clearTimeout(uploadTimer);
  uploadTimer = setTimeout(uploadSubscription, delayMs);
}

function isUploadDue({ confirmedAtMs }: SubscriptionRecord): boolean {
  // Absolute, because a wrong device clock can stamp a time in the future.
  return confirmedAtMs === null || Math.abs(readServerClock().nowMs - confirmedAtMs) >= REFRESH_INTERVAL_MS;
}

async function sendRecord(): Promise<void> {
  const record = readRecord();
  if (!record || !isUploadDue(record)) return;

  const hasTags = record.input.tags.length > 0;
  await sendRequest(emptyBodySchema, {
    url: '/subscriptions',
    method: hasTags ? 'put' : 'delete',
    headers: { [SUBSCRIPTION_SECRET_HEADER]: record.secret },
    data: hasTags ? record.input : undefined,
  });

  const latestRecord = readRecord();
  // A change made during the request has scheduled its own upload.
  if (!latestRecord || !isSameInput(latestRecord.input, record.input)) return;
  if (hasTags) writeEssentialValue(STORAGE_KEY, { ...record, confirmedAtMs: readServerClock().nowMs });
  else removeStoredValues(STORAGE_KEY);
}

/** Sends the subscription if it is unconfirmed or due a refresh. Never rejects: a failure schedules a retry. */
export function uploadSubscription(): Promise<void> {
  clearTimeout(uploadTimer);
  lastUpload = lastUpload.then(sendRecord).catch(() => scheduleUpload(RETRY_DELAY_MS));
  return lastUpload;
}

/** Stores `input` and uploads it shortly. With no tags, the upload deletes the subscription and its secret. */
export function saveSubscription(input: SubscriptionInput): void {
  const record = readRecord();
  if (!record && input.tags.length === 0) return;
  if (!record || !isSameInput(record.input, input)) {
    writeEssentialValue(STORAGE_KEY, { secret: getSubscriptionSecret(), input, confirmedAtMs: null });
  }
  scheduleUpload(UPLOAD_DELAY_MS);
}

export function postTestRequest(): Promise<TestNotificationResult> {
  return sendRequest(testNotificationResultSchema, {
    url: '/subscriptions/test',
    method: 'post',
    headers: { [SUBSCRIPTION_SECRET_HEADER]: getSubscriptionSecret() },
  });
}
