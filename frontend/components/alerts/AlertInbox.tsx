import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  QueryList,
  ScreenFooter,
  SegmentedTabs,
  SkeletonCards,
  Text,
} from '@/components/ui';
import { useAlertActions } from '@/hooks/alerts/useAlertActions';
import { type AlertInboxState, INBOX_TABS } from '@/hooks/alerts/useAlertInbox';

import { AlertActionButtons } from './AlertActionButtons';
import { AlertCard } from './AlertCard';
import { AlertFilterChips } from './AlertFilterChips';
import { AlertNoteSheet } from './AlertNoteSheet';
import { NoFilterMatches } from './NoFilterMatches';

function EmptyInbox({ inbox }: { inbox: AlertInboxState }): ReactElement {
  const { t } = useTranslation();
  const { tab, filters, setFilters } = inbox;
  if (Object.values(filters).some(Boolean))
    return <NoFilterMatches onClear={() => setFilters({})} />;
  return (
    <EmptyState
      icon={tab === 'unresolved' ? 'checkmark-circle' : 'file-tray'}
      tone={tab === 'unresolved' ? 'success' : 'muted'}
      title={t(`alerts.inbox.empty.${tab}.title`)}
      message={t(`alerts.inbox.empty.${tab}.message`)}
      action={{
        label: t(`alerts.inbox.empty.${tab}.action`),
        onPress: () => inbox.selectTab(tab === 'resolved' ? 'unresolved' : 'resolved'),
      }}
    />
  );
}

export function AlertInbox({ inbox }: { inbox: AlertInboxState }): ReactElement {
  const { t } = useTranslation();
  const { schoolId, query, groups, tab, filters, selection } = inbox;
  const actions = useAlertActions(schoolId, selection.stopSelecting);

  return (
    <>
      <View className="gap-2 px-5 pb-2">
        <SegmentedTabs
          options={INBOX_TABS.map((value) => ({ value, label: t(`alerts.inbox.tabs.${value}`) }))}
          value={tab}
          onChange={inbox.selectTab}
        />
        <AlertFilterChips inbox={inbox} />
      </View>
      <View className="flex-1 overflow-hidden">
        <QueryList
          query={query}
          skeleton={<SkeletonCards />}
          // Another tab or filter starts at the top of its list.
          key={JSON.stringify([tab, filters])}
          data={groups}
          keyExtractor={([{ id }]) => id}
          renderItem={({ item }) => (
            <AlertCard alerts={item} actions={actions} selection={selection} />
          )}
          pagination={query}
          ListEmptyComponent={<EmptyInbox inbox={inbox} />}
        />
      </View>
      {selection.isSelecting && (
        <ScreenFooter>
          <View className="-my-2 flex-row items-center justify-between gap-3">
            <Text weight="semibold" accessibilityLiveRegion="polite" className="shrink">
              {t('alerts.inbox.selectedCount', { count: selection.selectedAlerts.length })}
            </Text>
            <Button
              isCompact
              variant="text"
              label={t('alerts.inbox.selectAll')}
              isBusy={inbox.isSelectingAll}
              onPress={inbox.selectAllAlerts}
            />
          </View>
          <AlertActionButtons isInFooter alerts={selection.selectedAlerts} actions={actions} />
        </ScreenFooter>
      )}
      {actions.noteAlerts.length > 0 && <AlertNoteSheet actions={actions} />}
    </>
  );
}
