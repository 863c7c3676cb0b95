import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { Button } from './Button';
import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View className={clsx('items-center gap-2 px-5', isNarrow ? 'py-4' : 'py-10')}>
      <IconCircle name={icon} tone={tone} size={isNarrow ? 56 : 72} />
      <Text variant="section" role="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 min-w-48" />}
    </View>
  );
}

/** For a pushed screen whose list of tasks is empty. Its action leaves the screen. */
export function CompletedState(props: Omit<EmptyStateProps, 'tone' | 'action'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      tone="success"
      action={{ label: t('common.done'), onPress: navigation.goBack }}
    />
  );
}

export function NoSearchResults(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="muted"
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage')}
    />
  );
}

export function ForbiddenState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed"
      tone="muted"
      title={t('errors.forbidden')}
      message={t('common.forbiddenMessage')}
    />
  );
}
