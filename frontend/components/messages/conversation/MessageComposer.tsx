import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BaseTextInput, FieldError, Icon, Touchable } from '@/components/ui';
import type { MessageForm } from '@/hooks/messages/useMessageForm';
import { usePalette } from '@/hooks/useTheme';
import { FONT_FAMILIES, RADII } from '@/theme/tokens';
import type { Parties } from '@/utils/domain/messages';

import { ReadyTextChips } from './ReadyTextChips';

const MIN_INPUT_HEIGHT = 48;
const MAX_INPUT_HEIGHT = 132;
const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  paddingHorizontal: 16,
  paddingVertical: 12,
  borderRadius: RADII.input,
  fontFamily: FONT_FAMILIES.regular,
  fontSize: 15,
};

interface MessageComposerProps {
  parties: Parties;
  form: MessageForm;
}

export function MessageComposer({ parties, form }: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { value, onChange, error } = form.bindField('body');
  const { fontScale } = useWindowDimensions();
  const [contentHeight, setContentHeight] = useState(0);
  // One line while empty, then as high as its text.
  const heightStyle = value
    ? {
        minHeight: Math.min(Math.max(contentHeight, MIN_INPUT_HEIGHT), MAX_INPUT_HEIGHT),
        maxHeight: MAX_INPUT_HEIGHT,
      }
    : { height: MIN_INPUT_HEIGHT * Math.max(fontScale, 1) };

  return (
    <View className="gap-1">
      {parties.side === 'staff' && value === '' && (
        <ReadyTextChips parties={parties} onSelect={form.appendText} />
      )}
      <FieldError error={error} />
      <View className="flex-row items-end gap-2.5">
        {/* maxLength would silently cut a pasted text. */}
        <BaseTextInput
          multiline
          aria-label={t('messages.composer.label')}
          placeholder={t('messages.composer.label')}
          placeholderTextColor={palette.muted}
          value={value}
          onChangeText={onChange}
          onContentSizeChange={({ nativeEvent }) =>
            setContentHeight(value ? nativeEvent.contentSize.height : 0)
          }
          style={[
            INPUT_STYLE,
            heightStyle,
            { color: palette.foreground, backgroundColor: palette.control },
          ]}
        />
        <Touchable
          aria-label={t('messages.composer.send')}
          onPress={form.submit}
          className="size-12 items-center justify-center rounded-full bg-primary"
        >
          <Icon name="send" color="on-primary" />
        </Touchable>
      </View>
    </View>
  );
}
