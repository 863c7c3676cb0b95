import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './tones';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  className?: string;
}

export function Notice({
  icon,
  tone = 'accent',
  title,
  message,
  className,
}: NoticeProps): ReactElement {
  return (
    <View
      className={clsx(
        'flex-row items-center gap-3 rounded-input p-3',
        TINT_CLASSES[tone],
        className,
      )}
    >
      <Icon name={icon} color={tone} size={18} />
      <Text variant="secondary" color="foreground" className="flex-1">
        {title ? (
          <Text variant="secondary" weight="semibold" color={tone}>
            {`${title} `}
          </Text>
        ) : null}
        {message}
      </Text>
    </View>
  );
}
