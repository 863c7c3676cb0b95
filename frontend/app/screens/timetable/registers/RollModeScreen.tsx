import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { RegisterTimeFields } from '@/components/timetable/registers/RegisterTimeFields';
import {
  CheckRow,
  DateTimeField,
  FormScreen,
  IconCircle,
  ListRow,
  Notice,
  RowGroup,
} from '@/components/ui';
import { useRollModeForm } from '@/hooks/timetable/registers/useRollModeForm';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { addDays } from '@/utils/domain/dates';

const ROLL_MODES = ['lesson', 'daily', 'twice_daily'] as const;

export function RollModeScreen({ navigation, route }: ScreenProps<'RollMode'>): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const form = useRollModeForm(navigation.goBack);
  const { roll_mode: selectedMode } = form.values;
  const hasRegisters = selectedMode !== 'lesson';
  const isSetup = route.params?.isSetup;

  return (
    <FormScreen title={t('registers.title')} form={form}>
      <View role="radiogroup" aria-label={t('registers.title')}>
        <RowGroup>
          {ROLL_MODES.map((mode) => (
            <CheckRow
              key={mode}
              role="radio"
              title={t(`registers.mode.${mode}.title`)}
              subtitle={t(`registers.mode.${mode}.description`)}
              value={mode === selectedMode}
              onChange={() => form.setValues({ roll_mode: mode })}
            />
          ))}
        </RowGroup>
      </View>
      {selectedMode === 'daily' && <RegisterTimeFields form={form} kind="daily" />}
      {selectedMode === 'twice_daily' && (
        <>
          <RegisterTimeFields form={form} kind="morning" />
          <RegisterTimeFields form={form} kind="afternoon" />
        </>
      )}
      {!isSetup && (
        <DateTimeField
          isOptional
          mode="date"
          label={t('registers.startDate')}
          hint={t('registers.startDateHint')}
          defaultValue={addDays(today, 1)}
          {...form.bindField('roll_mode_start_date')}
        />
      )}
      {hasRegisters && <Notice icon="information-circle" message={t('registers.explanation')} />}
      {hasRegisters && !isSetup && (
        <ListRow
          isOutlined
          title={t('registers.supervisors.title')}
          subtitle={t('registers.supervisors.hint')}
          leading={<IconCircle name="shield-checkmark" />}
          onPress={() => navigation.navigate('RegisterSupervisors')}
        />
      )}
    </FormScreen>
  );
}
