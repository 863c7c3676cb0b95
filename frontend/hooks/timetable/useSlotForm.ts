import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useCreateMutation } from '@/hooks/useCreateMutation';
import { type Form, useForm } from '@/hooks/useForm';
import { i18n } from '@/i18n';
import { getErrorMessage, hasErrorCode } from '@/services/api/errors';
import {
  createSlot,
  type TimetableSlot,
  type TimetableSlotCreate,
  updateSlotMutation,
} from '@/services/api/generated';
import { requestConfirmation } from '@/stores/confirmationStore';
import { dismissToast, showToast } from '@/stores/toastStore';
import type { GridCell } from '@/utils/domain/timetableGrid';
import { nameSchema, object, string } from '@/utils/domain/validation';

const DEFAULT_CELL: GridCell = { weekday: 1, start: '08:00', end: '09:00' };

export interface SlotValues extends GridCell {
  subject: string;
  teacher_member_id: string;
  room: string;
  group_id: string | null;
  is_combined: boolean;
  repeat_weekdays: number[];
}

export interface SlotFormTarget {
  classId: string;
  /** The slot to edit. */
  slot?: TimetableSlot;
  /** The day and times of a new slot. */
  cell?: GridCell;
}

function confirmLaterStart(overlapError: unknown): Promise<boolean> {
  // The dialog replaces the failed request's error toast.
  dismissToast();
  return requestConfirmation({
    title: i18n.t('timetable.form.takenTodayTitle'),
    message: i18n.t('timetable.form.takenTodayMessage', { overlap: getErrorMessage(overlapError) }),
    confirmLabel: i18n.t('timetable.form.startNextWeek'),
  });
}

export function useSlotForm({ classId, slot, cell }: SlotFormTarget): Form<SlotValues> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createMutation = useCreateMutation<TimetableSlot, TimetableSlotCreate>(['timetable'], {
    create: createSlot,
  });
  const updateSlot = useApiMutation(['timetable'], updateSlotMutation());
  const { weekday, start, end } = slot ?? cell ?? DEFAULT_CELL;

  return useForm<SlotValues>({
    initialValues: {
      subject: slot?.subject ?? '',
      teacher_member_id: slot?.teacher_member_id ?? '',
      weekday,
      start,
      end,
      room: slot?.room ?? '',
      group_id: slot?.group_id ?? null,
      is_combined: slot?.is_combined ?? false,
      repeat_weekdays: [],
    },
    validationSchema: object({
      subject: nameSchema,
      teacher_member_id: string().required(),
      room: nameSchema.notRequired(),
    }),
    async onSubmit({ repeat_weekdays, ...values }, pickChanges) {
      const combines_slots = values.is_combined || undefined;

      async function saveSlot(options?: { may_start_tomorrow: true }): Promise<void> {
        if (slot) {
          const { id, valid_from } = await updateSlot.mutateAsync({
            path: { slot_id: slot.id },
            body: { ...pickChanges(values), ...options, combines_slots },
          });
          const isImmediate = id === slot.id && valid_from === slot.valid_from;
          showToast(t(`timetable.form.${isImmediate ? 'saved' : 'savedFromTomorrow'}`));
        } else {
          await createMutation.mutateAsync({
            ...values,
            ...options,
            combines_slots,
            repeat_weekdays,
            class_id: classId,
          });
          const weekdays = new Set([values.weekday, ...repeat_weekdays]);
          showToast(t('timetable.form.added', { count: weekdays.size }));
        }
        navigation.goBack();
      }

      try {
        await saveSlot();
      } catch (error) {
        const overlapsOnlyToday =
          hasErrorCode(error, 'slot_overlap') && 'valid_until' in error.details;
        if (!overlapsOnlyToday) throw error;
        if (await confirmLaterStart(error)) await saveSlot({ may_start_tomorrow: true });
      }
    },
  });
}
