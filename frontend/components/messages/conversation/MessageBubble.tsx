import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, Text, type Tone } from '@/components/ui';
import { isFailureStatus, type MessageStatus } from '@/utils/domain/messages';
import { joinDetails } from '@/utils/formatting/text';

const STATUS_ICONS: Record<MessageStatus, { name: IconName; color: Tone }> = {
  queued: { name: 'time-outline', color: 'warning' },
  pending: { name: 'time-outline', color: 'muted' },
  sent: { name: 'checkmark', color: 'muted' },
  app_only: { name: 'checkmark', color: 'muted' },
  delivered: { name: 'checkmark-done', color: 'success' },
  read: { name: 'checkmark-done', color: 'success' },
  failed: { name: 'alert-circle', color: 'danger' },
  not_sent: { name: 'alert-circle', color: 'danger' },
};

interface MessageBubbleProps {
  body: string;
  /** The author and the time. */
  caption?: string;
  /** Undefined for an incoming message. */
  status?: MessageStatus;
  failureReason?: string;
  /** The actions under the message. */
  children?: ReactNode;
}

export function MessageBubble({
  body,
  caption,
  status,
  failureReason,
  children,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={clsx('gap-1', status ? 'items-end pl-10' : 'items-start pr-10')}>
      <View
        className={clsx(
          'max-w-full rounded-[18px] px-3.5 py-2.5',
          status ? 'rounded-br-[6px] bg-primary' : 'rounded-bl-[6px] bg-control',
        )}
      >
        <Text selectable color={status ? 'on-primary' : 'foreground'}>
          {body}
        </Text>
      </View>
      <View className="max-w-full flex-row items-center gap-1">
        <Text
          variant="caption"
          color={isFailureStatus(status) ? 'danger' : 'muted'}
          className={clsx('shrink', status && 'text-right')}
        >
          {joinDetails(caption, status && t(`messages.delivery.${status}`), failureReason)}
        </Text>
        {status && <Icon {...STATUS_ICONS[status]} size={14} />}
      </View>
      {children}
    </View>
  );
}
