import { i18n } from '@/i18n';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { selectMembership, useSessionStore } from '@/stores/sessionStore';
import { updateSignIn, useSignInStore } from '@/stores/signInStore';
import { showToast } from '@/stores/toastStore';
import type { CodeRequest } from '@/utils/domain/addresses';

import { hasErrorCode, isInputError } from './api/errors';
import { createSession, createSignInCode, getAccount, redeemInvite } from './api/generated';
import { startSession } from './session';

export async function requestSignInCode(codeRequest: CodeRequest): Promise<void> {
  const { language } = usePreferencesStore.getState();
  const { inviteCode } = useSignInStore.getState();
  await createSignInCode({ body: { ...codeRequest.address, language, invite_code: inviteCode } });
  updateSignIn({ codeRequest });
}

/** Resolves to false when the invite is left to Join school, which asks for a name or shows why. */
async function joinFirstSchool(token: string, code: string): Promise<boolean> {
  const { data: account } = await getAccount({ auth: token });
  // On a shared phone, the invite can be another person's.
  if (account.memberships.length > 0) return false;
  try {
    await redeemInvite({ auth: token, body: { code } });
  } catch (error) {
    if (isInputError(error) || hasErrorCode(error, 'rate_limited')) return false;
    throw error;
  }
  updateSignIn({ inviteCode: undefined });
  return true;
}

export async function signIn({ address, id }: CodeRequest, code: string): Promise<void> {
  const { language } = usePreferencesStore.getState();
  const { inviteCode } = useSignInStore.getState();
  const { token } = (await createSession({ body: { ...address, code, id, language } })).data;
  const hasJoined = inviteCode !== undefined && (await joinFirstSchool(token, inviteCode));
  await startSession(token);

  const school = selectMembership(useSessionStore.getState())?.school;
  if (hasJoined && school) showToast(i18n.t('auth.join.joined', { school: school.name }));
}
