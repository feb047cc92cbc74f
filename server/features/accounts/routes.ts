import type { Request } from 'express';
import { authEndpoints, CODE_LIFETIME_MINUTES } from '@/contract/auth';
import type { StorageContext } from '@/server/context';
import { defineRoute } from '@/server/http/route';
import { resetPassword, signInWithCode, signInWithPassword, signUp } from './authentication';
import { sendCode } from './codes';
import { limitAuthRequests, type Requester } from './limits';
import { endSession, renewSession } from './sessions';
import { toProfile } from './views';

async function admitRequester(
  context: StorageContext,
  httpRequest: Request,
  email: string,
): Promise<Requester> {
  const network = httpRequest.ip ?? '';
  await limitAuthRequests(context, network);
  return { email, network };
}

export const accountRoutes = [
  defineRoute(authEndpoints.requestCode, async (context, { body, httpRequest }) => {
    await sendCode(context, await admitRequester(context, httpRequest, body.email), body.language);
    return { expiresInSeconds: CODE_LIFETIME_MINUTES * 60 };
  }),
  defineRoute(authEndpoints.signUp, async (context, { body, httpRequest }) =>
    signUp(context, await admitRequester(context, httpRequest, body.email), body),
  ),
  defineRoute(authEndpoints.signIn, async (context, { body, httpRequest }) => {
    const requester = await admitRequester(context, httpRequest, body.email);
    return body.password === undefined
      ? signInWithCode(context, requester, body.code)
      : signInWithPassword(context, requester, body.password);
  }),
  defineRoute(authEndpoints.resetPassword, async (context, { body, httpRequest }) =>
    resetPassword(context, await admitRequester(context, httpRequest, body.email), body),
  ),
  defineRoute(authEndpoints.renewSession, async (context, session) => ({
    token: await renewSession(context, session),
    user: toProfile(session.user),
  })),
  defineRoute(authEndpoints.signOut, ({ db }, { sessionId }) => endSession(db, sessionId)),
];
