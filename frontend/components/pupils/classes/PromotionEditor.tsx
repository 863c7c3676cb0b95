import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Badge,
  Button,
  Divider,
  ListRow,
  Metric,
  MetricRow,
  OptionSheet,
  ScreenFooter,
  ScreenList,
  SectionHeader,
  SegmentedField,
  Sheet,
  Text,
  type Tone,
} from '@/components/ui';
import type { ClassWithPupils } from '@/hooks/pupils/classes/useClassWithPupils';
import {
  type ClassOutcome,
  type PromotionForm,
  type PupilDecision,
  type PupilOutcome,
  usePromotionForm,
} from '@/hooks/pupils/classes/usePromotionForm';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import type { ClassGroup } from '@/services/api/generated';
import { EXIT_REASONS } from '@/utils/domain/pupilValues';
import { formatFullName, formatRegisterName } from '@/utils/formatting/names';
import { formatNumber } from '@/utils/formatting/numbers';

import { MidTermNotice } from './MidTermNotice';
import { NextYearClassField } from './NextYearClassField';

const CLASS_OUTCOMES: ClassOutcome[] = ['promotion', 'graduation'];
const PUPIL_OUTCOMES: PupilOutcome[] = ['promotion', 'repetition', ...EXIT_REASONS];
const COUNT_KEYS = ['promotion', 'repetition', 'withdrawal'] as const;
const OUTCOME_TONES: Record<PupilOutcome, Tone> = {
  promotion: 'success',
  repetition: 'warning',
  graduation: 'accent',
  dropout: 'danger',
  transfer: 'muted',
  other: 'muted',
};

function OutcomeCounts({ counts }: Pick<PromotionForm, 'counts'>): ReactElement {
  const { t } = useTranslation();
  return (
    <MetricRow>
      {COUNT_KEYS.map((key) => (
        <Metric
          key={key}
          value={formatNumber(counts[key])}
          label={t(`classes.newYear.counts.${key}`)}
          color={counts[key] > 0 ? 'foreground' : 'muted'}
        />
      ))}
    </MetricRow>
  );
}

interface TargetClassSheetProps extends Pick<PromotionForm, 'form' | 'counts'> {
  classGroup: ClassGroup;
  onClose: () => void;
}

function TargetClassSheet({
  classGroup,
  form,
  counts,
  onClose,
}: TargetClassSheetProps): ReactElement {
  const { t } = useTranslation();
  const { name, level, year } = classGroup;
  return (
    <Sheet
      title={t('classes.newYear.confirmTitle', { name })}
      footer={
        <Button
          label={t('classes.newYear.confirm')}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }
      onClose={onClose}
    >
      <OutcomeCounts counts={counts} />
      {counts.promotion > 0 && (
        <NextYearClassField
          label={t('classes.newYear.nextClass')}
          newClassValues={{ name: '', level: '', year: year + 1 }}
          {...form.bindField('promotion')}
        />
      )}
      {counts.repetition > 0 && (
        <NextYearClassField
          label={t('classes.newYear.repeatClass')}
          newClassValues={{ name, level, year: year + 1 }}
          {...form.bindField('repetition')}
        />
      )}
      <MidTermNotice />
      <Text variant="secondary">{t('classes.newYear.confirmMessage')}</Text>
    </Sheet>
  );
}

export function PromotionEditor({ classGroup, enrolledPupils }: ClassWithPupils): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const promotion = usePromotionForm(classGroup, enrolledPupils, () =>
    navigation.dispatch(StackActions.popToTop()),
  );
  const [editedDecision, setEditedDecision] = useState<PupilDecision | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  useDiscardConfirmation(promotion.isDirty && !promotion.form.isSubmitting);

  const header = (
    <View className="gap-3 pb-1">
      <MidTermNotice />
      <SegmentedField
        label={t('classes.newYear.classOutcome')}
        options={CLASS_OUTCOMES.map((value) => ({
          value,
          label: t(`classes.newYear.classOutcomes.${value}`),
        }))}
        value={promotion.classOutcome}
        onChange={promotion.setClassOutcome}
      />
      <OutcomeCounts counts={promotion.counts} />
      <View>
        <SectionHeader title={t('classes.newYear.pupilsTitle')} />
        <Text variant="secondary">{t('classes.newYear.pupilsHint')}</Text>
      </View>
    </View>
  );

  return (
    <>
      <ScreenList
        data={promotion.decisions}
        keyExtractor={({ pupil }) => pupil.id}
        renderItem={({ item }) => (
          <ListRow
            title={formatRegisterName(item.pupil)}
            leading={<Avatar name={formatRegisterName(item.pupil)} />}
            badge={
              <Badge
                label={t(`classes.newYear.outcomes.${item.outcome}`)}
                tone={OUTCOME_TONES[item.outcome]}
              />
            }
            onPress={() => setEditedDecision(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
      />
      <ScreenFooter>
        <Button label={t('common.continue')} onPress={() => setIsConfirming(true)} />
      </ScreenFooter>
      {editedDecision && (
        <OptionSheet
          title={formatFullName(editedDecision.pupil)}
          options={PUPIL_OUTCOMES.map((value) => ({
            value,
            label: t(`classes.newYear.outcomes.${value}`),
          }))}
          value={editedDecision.outcome}
          onChange={(outcome) => promotion.setPupilOutcome(editedDecision.pupil.id, outcome)}
          onClose={() => setEditedDecision(null)}
        />
      )}
      {isConfirming && (
        <TargetClassSheet
          classGroup={classGroup}
          form={promotion.form}
          counts={promotion.counts}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
