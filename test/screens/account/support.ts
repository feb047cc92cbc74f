import { fireEventAsync, screen } from '@testing-library/react-native';
import { createToken, DRIVER } from '@/test/mock/users';
import { mockApi, renderApp } from '../support';

export const PROFILE = { ...DRIVER, hasPassword: true };
export const AUTH_RESULT = { token: createToken(DRIVER), user: PROFILE };
export const CODE_SENT = { expiresInSeconds: 600 };

/** Opens `path` signed in, with a mock that serves the profile and echoes each change to it. */
export function renderSignedIn(path, { profile = PROFILE, ...options } = {}) {
  mockApi.setReply('getProfile', profile);
  mockApi.setReply('updateProfile', ({ body }) => ({
    ...profile,
    ...body,
    notifyPrefs: { ...profile.notifyPrefs, ...body.notifyPrefs },
  }));
  return renderApp({ path, user: profile, ...options });
}

/** A dialog renders last, so its button wins over one of the same name beneath it. */
export async function pressTopButton(name) {
  await fireEventAsync.press((await screen.findAllByRole('button', { name })).at(-1));
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
}

export function getRequestBodies(name) {
  return mockApi.getRequests(name).map(({ body }) => body);
}
