import type { CookieOptions, Request, Response } from 'express';

import type { Session } from '@domain/accounts/schema';

import { type Settings, usesHttps } from '../settings';
import { REFRESH_TOKEN_LIFETIME_MS } from './sessions';

const COOKIE_NAME = 'bellcote_refresh';

function getCookieOptions(settings: Settings): CookieOptions {
  return { httpOnly: true, sameSite: 'strict', secure: usesHttps(settings), path: '/auth' };
}

/** Gives a browser the refresh token in a cookie that scripts cannot read, and returns `session`. */
export function attachSessionCookie(settings: Settings, response: Response, session: Session): Session {
  response.cookie(COOKIE_NAME, session.refreshToken, {
    ...getCookieOptions(settings),
    maxAge: REFRESH_TOKEN_LIFETIME_MS,
  });
  return session;
}

export function clearSessionCookie(settings: Settings, response: Response): void {
  response.clearCookie(COOKIE_NAME, getCookieOptions(settings));
}

/** Returns an empty string, which matches no session, when there is no cookie. */
export function readSessionCookie(request: Request): string {
  const value: unknown = request.cookies[COOKIE_NAME];
  return typeof value === 'string' ? value : '';
}
