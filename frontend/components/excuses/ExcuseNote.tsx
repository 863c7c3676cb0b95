import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

interface ExcuseNoteProps {
  caption: string;
  note: string | null;
}

export function ExcuseNote({ caption, note }: ExcuseNoteProps): ReactElement {
  return (
    <View className="gap-0.5 rounded-input bg-control p-3">
      <Text variant="caption">{caption}</Text>
      {note ? <Text>{note}</Text> : null}
    </View>
  );
}
