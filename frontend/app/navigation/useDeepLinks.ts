/** React Navigation's own linking cannot switch the membership before it opens a screen. */

import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { i18n } from '@/i18n';
import { reportError, showErrorToast } from '@/services/errorReporting';
import { findLinkMembership } from '@/services/linkMembership';
import { confirmServer } from '@/services/server';
import { useSessionStore } from '@/stores/sessionStore';
import { discardSignIn, updateSignIn, useSignInStore } from '@/stores/signInStore';
import { showToast } from '@/stores/toastStore';
import { type Link, parseLink } from '@/utils/domain/links';

import { switchMembership, waitForRoute } from './navigationState';
import { navigationRef, type StackParamList } from './stack';

type StackRoute = {
  [Name in keyof StackParamList]: { name: Name; params: StackParamList[Name] };
}[keyof StackParamList];

/** Mounts a new screen: an open one would keep the state of its previous params. */
function openRoute({ name, params }: StackRoute): void {
  const isOpen = navigationRef.getCurrentRoute()?.name === name;
  navigationRef.dispatch(StackActions[isOpen ? 'replace' : 'push'](name, params));
}

async function openJoinSchool(params: StackParamList['JoinSchool']): Promise<void> {
  await waitForRoute('JoinSchool');
  openRoute({ name: 'JoinSchool', params });
}

/** Selects the invite's server. Without a session there, the invite is stored for the sign-in. */
async function openInvite(code: string, serverUrl: string | undefined): Promise<void> {
  const previousUrl = useSessionStore.getState().serverUrl;
  if (serverUrl && !(await confirmServer(serverUrl))) return;
  if (useSessionStore.getState().account) return openJoinSchool({ code });
  updateSignIn({ inviteCode: code });
  await waitForRoute('SignIn');
  // An open code screen belongs to the previous server.
  if (serverUrl && serverUrl !== previousUrl)
    navigationRef.resetRoot({ routes: [{ name: 'SignIn' }] });
}

async function openLink(link: Link, isLatest: () => boolean): Promise<void> {
  if (link.name === 'JoinSchool') return openInvite(link.params.code, link.serverUrl);
  await waitForRoute(link.name);
  const membership = await findLinkMembership(link);
  if (!isLatest()) return;
  if (membership) await switchMembership(membership.id);
  openRoute(link);
}

/** Opens the latest link as soon as the session has its screen. */
export function useDeepLinks(): void {
  useEffect(() => {
    let latestLink: Link | undefined;

    function handleUrl(url: string | null): void {
      const link = url ? parseLink(url) : null;
      if (link === 'malformed') {
        showToast(i18n.t('notifications.malformedLink'), 'error');
      } else if (link) {
        latestLink = link;
        openLink(link, () => link === latestLink).catch(showErrorToast);
      }
    }

    async function handleInitialUrl(): Promise<void> {
      handleUrl(await Linking.getInitialURL());
    }

    handleInitialUrl().catch(reportError);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => {
      latestLink = undefined;
      subscription.remove();
    };
  }, []);
}

/** Ends the stored sign-in, and opens the invite that it did not redeem. */
export function useStoredInvite(): void {
  useEffect(() => {
    const { inviteCode, codeRequest } = useSignInStore.getState();
    if (inviteCode || codeRequest) discardSignIn();
    // For a first school, the sign-in has tried the code without a name.
    const needsName = useSessionStore.getState().account?.memberships.length === 0;
    if (inviteCode) openJoinSchool({ code: inviteCode, needsName }).catch(reportError);
  }, []);
}
