import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui';
import { useAnnouncements } from '@/hooks/messages/useMessageLists';
import { listPageItems } from '@/services/api/pagination';

import { AnnouncementRow } from './AnnouncementRow';

const MAX_ANNOUNCEMENT_COUNT = 3;

export function LatestAnnouncements(): ReactElement | null {
  const { t } = useTranslation();
  const announcements = listPageItems(useAnnouncements(MAX_ANNOUNCEMENT_COUNT).data?.pages);
  if (announcements.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('announcements.fromSchool')} />
      {announcements.map((announcement) => (
        <AnnouncementRow key={announcement.id} announcement={announcement} />
      ))}
    </>
  );
}
