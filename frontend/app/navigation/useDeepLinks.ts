/** React Navigation's own linking cannot switch the membership before it opens a screen. */

import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { i18n } from '@/i18n';
import { reportError } from '@/services/errorReporting';
import { findLinkMembership } from '@/services/linkMembership';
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

async function openLink(link: Link, isLatest: () => boolean): Promise<void> {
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
        openLink(link, () => link === latestLink).catch(reportError);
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
