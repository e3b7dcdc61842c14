import { sessionSchema } from '@domain/accounts/schema';
import type { AlertFormValues } from '@domain/alerts/input';
import { type ManagerAlert, managerAlertSchema } from '@domain/alerts/manager-schema';

import logins from '../logins.json';
import { sendDevRequest, type ServerAddress } from './dev-api-client';

const DEMO_ALERT: AlertFormValues = {
  severity: 'urgent',
  title: 'Flooding: Bridge Road is closed',
  message:
    'The river is over Bridge Road and still rising. Do not walk or drive through the water. If you live by the river, go to the school now and take your medicines. If you are in danger, call 999.',
  durationMinutes: 60,
};

/** Signs in as the test admin and sends an urgent alert to the community with `slug`. */
export async function sendDemoAlert(address: ServerAddress, slug: string): Promise<ManagerAlert> {
  const loginResponse = await sendDevRequest(address, {
    method: 'POST',
    path: '/auth/login',
    expectedStatus: 200,
    body: logins.admin,
  });
  const { accessToken } = sessionSchema.parse(await loginResponse.json());

  const alertResponse = await sendDevRequest(address, {
    method: 'POST',
    path: `/communities/${encodeURIComponent(slug)}/alerts`,
    expectedStatus: 201,
    body: DEMO_ALERT,
    accessToken,
  });
  return managerAlertSchema.parse(await alertResponse.json());
}
