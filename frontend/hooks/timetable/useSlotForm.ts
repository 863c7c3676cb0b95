import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useCreateMutation } from '@/hooks/useCreateMutation';
import { type Form, useForm } from '@/hooks/useForm';
import {
  createSlot,
  type TimetableSlot,
  type TimetableSlotCreate,
  updateSlotMutation,
} from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';
import type { GridCell } from '@/utils/domain/timetableGrid';
import { nameSchema, object, string } from '@/utils/domain/validation';

const DEFAULT_CELL: GridCell = { weekday: 1, start: '08:00', end: '09:00' };

export interface SlotValues extends GridCell {
  subject: string;
  teacher_member_id: string;
  room: string;
  repeat_weekdays: number[];
}

export interface SlotFormTarget {
  classId: string;
  /** The slot to edit. */
  slot?: TimetableSlot;
  /** The day and times of a new slot. */
  cell?: GridCell;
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
      repeat_weekdays: [],
    },
    validationSchema: object({
      subject: nameSchema,
      teacher_member_id: string().required(),
      room: nameSchema.notRequired(),
    }),
    async onSubmit({ repeat_weekdays, ...values }, pickChanges) {
      if (slot) {
        const { id } = await updateSlot.mutateAsync({
          path: { slot_id: slot.id },
          body: pickChanges(values),
        });
        showToast(t(`timetable.form.${id === slot.id ? 'saved' : 'savedFromTomorrow'}`));
      } else {
        await createMutation.mutateAsync({ ...values, repeat_weekdays, class_id: classId });
        const weekdays = new Set([values.weekday, ...repeat_weekdays]);
        showToast(t('timetable.form.added', { count: weekdays.size }));
      }
      navigation.goBack();
    },
  });
}
