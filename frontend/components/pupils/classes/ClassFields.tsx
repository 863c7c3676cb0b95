import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow, SuggestionChips, TextField } from '@/components/ui';
import type { ClassFormState } from '@/hooks/pupils/classes/useClassForm';

export function ClassFields({ form, knownLevels }: ClassFormState): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('classes.form.name')}
        placeholder={t('classes.form.namePlaceholder')}
        autoCapitalize="words"
        {...form.bindField('name')}
      />
      <View className="gap-1">
        <TextField
          label={t('classes.form.level')}
          placeholder={t('classes.form.levelPlaceholder')}
          onSubmit={form.submit}
          {...form.bindField('level')}
        />
        <ChipRow>
          <SuggestionChips suggestions={knownLevels} {...form.bindField('level')} />
        </ChipRow>
      </View>
    </>
  );
}
