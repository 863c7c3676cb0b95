import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

interface TimelineItemProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** One line each. Empty entries are skipped. */
  captions: (string | false | null | undefined)[];
  trailing?: ReactNode;
  /** Shown in a filled box under the captions. */
  children?: ReactNode;
}

export function TimelineItem({
  icon,
  tone,
  title,
  captions,
  trailing,
  children,
}: TimelineItemProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <IconCircle name={icon} tone={tone} size={36} />
      <View className="flex-1">
        <View className="flex-row items-center">
          <View className="flex-1">
            <Text weight="semibold">{title}</Text>
            {captions.filter(Boolean).map((caption, index) => (
              <Text key={index} variant="caption">
                {caption}
              </Text>
            ))}
          </View>
          {trailing}
        </View>
        {children ? (
          <View className="mt-2 rounded-input bg-control px-3 py-2.5">{children}</View>
        ) : null}
      </View>
    </View>
  );
}
