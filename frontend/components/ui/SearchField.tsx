import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePalette } from '@/hooks/useTheme';
import limits from '@/services/api/generated/limits.json';
import { COMPACT_FONT_SCALE, FONT_FAMILIES } from '@/theme/tokens';

import { BaseTextInput } from './BaseTextInput';
import { IconButton } from './Button';
import { Icon } from './Icon';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  className?: string;
}

export function SearchField({ label, value, onChange, className }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className={clsx('flex-row items-center rounded-input bg-control pl-4', className)}>
      <Icon name="search" color="muted" size={18} />
      <BaseTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        enterKeyHint="search"
        maxLength={limits.max_short_text_length}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: 48,
          paddingHorizontal: 10,
          color: palette.foreground,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 15,
        }}
      />
      {value !== '' && (
        <IconButton isPlain icon="close" label={t('common.clear')} onPress={() => onChange('')} />
      )}
    </View>
  );
}
