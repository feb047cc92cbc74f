import { accountEndpoints } from '@/contract/account';
import { authEndpoints, CODE_LIFETIME_MINUTES } from '@/contract/auth';
import { staffMemberEndpoints } from '@/contract/staffMembers';
import { defineRoute } from '@/server/http/route';
import { resetPassword, signInWithCode, signInWithPassword, signUp } from './authentication';
import { sendCode } from './codes';
import { changeEmail, changePassword } from './credentials';
import { deleteAccount, findDeletionBlockers } from './deletion';
import { updateProfile } from './profile';
import { admitRequester } from './requester';
import { endSession, renewSession } from './sessions';
import { appointStaffMember, listStaffMembers, removeStaffMember } from './staffMembers';
import { toProfile } from './views';

const authRoutes = [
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

const profileRoutes = [
  defineRoute(accountEndpoints.getProfile, (_context, { user }) => toProfile(user)),
  defineRoute(accountEndpoints.updateProfile, async ({ db }, { user, body }) =>
    toProfile(await updateProfile(db, user, body)),
  ),
  defineRoute(accountEndpoints.changeEmail, async (context, { body, httpRequest, ...session }) => {
    const requester = await admitRequester(context, httpRequest, body.email);
    return toProfile(await changeEmail(context, session, requester, body));
  }),
  defineRoute(
    accountEndpoints.changePassword,
    async (context, { body, httpRequest, ...session }) => {
      const requester = await admitRequester(context, httpRequest, session.user.email ?? '');
      return toProfile(await changePassword(context, session, requester, body));
    },
  ),
  defineRoute(accountEndpoints.getDeletionBlockers, ({ db }, { user }) =>
    findDeletionBlockers(db, user.id),
  ),
  defineRoute(accountEndpoints.deleteAccount, (context, { user }) =>
    deleteAccount(context, user.id),
  ),
];

const staffMemberRoutes = [
  defineRoute(staffMemberEndpoints.listStaffMembers, ({ db }, { query }) =>
    listStaffMembers(db, query),
  ),
  defineRoute(staffMemberEndpoints.appointStaffMember, (context, { user, body }) =>
    appointStaffMember(context, user.id, body.email),
  ),
  defineRoute(staffMemberEndpoints.removeStaffMember, (context, { user, params }) =>
    removeStaffMember(context, user.id, params.id),
  ),
];

export const accountRoutes = [...authRoutes, ...profileRoutes, ...staffMemberRoutes];
