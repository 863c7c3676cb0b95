import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'muted', icon, className }: BadgeProps): ReactElement {
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1.5 rounded-button px-2.5 py-1',
        TINT_CLASSES[tone],
        className,
      )}
    >
      {icon && <Icon name={icon} color={tone} size={14} />}
      <Text
        variant="caption"
        weight="semibold"
        color={tone}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}

interface RiskBadgeProps {
  risk: 'none' | 'watch' | 'high' | null | undefined;
}

export function RiskBadge({ risk }: RiskBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!risk || risk === 'none') return null;
  return <Badge label={t(`common.risk.${risk}`)} tone={risk === 'high' ? 'danger' : 'warning'} />;
}
