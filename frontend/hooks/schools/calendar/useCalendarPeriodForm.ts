import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { type ConfirmedMutation, useConfirmedMutation } from '@/hooks/useConfirmedMutation';
import { useCreateMutation } from '@/hooks/useCreateMutation';
import { type Form, useForm } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import {
  type CalendarPeriod,
  type Closure,
  type ClosureCreate,
  type ClosureUpdate,
  createClosure,
  createTerm,
  deleteClosure,
  deleteTerm,
  updateClosure,
  updateTerm,
} from '@/services/api/generated';
import { buildDeletionConfirmation, requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';
import { nameSchema, object, string } from '@/utils/domain/validation';
import { formatClosureAnnouncement } from '@/utils/formatting/messages';

import { confirmRollDeletion } from './confirmRollDeletion';
import type { CalendarPeriodKind } from './useCalendar';

interface CalendarPeriodValues extends Pick<CalendarPeriod, 'name' | 'start_date' | 'end_date'> {
  /** Null for a term, and for a closure of the whole school. */
  class_ids: string[] | null;
}

const REQUESTS_BY_KIND = {
  terms: {
    create: createTerm,
    update: (id: string, body: ClosureUpdate) => updateTerm({ path: { term_id: id }, body }),
    delete: (id: string) => deleteTerm({ path: { term_id: id } }),
  },
  closures: {
    create: createClosure,
    update: (id: string, body: ClosureUpdate) => updateClosure({ path: { closure_id: id }, body }),
    delete: (id: string) => deleteClosure({ path: { closure_id: id } }),
  },
};

export function useCalendarPeriodForm(
  kind: CalendarPeriodKind,
  period?: Closure,
  initialDate = '',
): Form<CalendarPeriodValues> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const school = useSchool();
  const today = useSchoolToday();
  const requests = REQUESTS_BY_KIND[kind];
  const createMutation = useCreateMutation<CalendarPeriod, ClosureCreate>(['calendar', 'rolls'], {
    create: requests.create,
    update: ({ id }, body) => requests.update(id, body),
  });
  const updateMutation = useApiMutation(['calendar', 'rolls'], {
    mutationFn: ({ id, ...body }: ClosureUpdate & { id: string }) => requests.update(id, body),
  });

  async function offerAnnouncement(closure: CalendarPeriodValues): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('announcements.closure.title'),
      message: t('announcements.closure.message'),
      confirmLabel: t('announcements.closure.confirm'),
      cancelLabel: t('common.notNow'),
    });
    if (!isConfirmed) return;
    const body = formatClosureAnnouncement(closure, school);
    navigation.navigate('AnnouncementForm', { body, class_ids: closure.class_ids });
  }

  return useForm({
    initialValues: {
      name: period?.name ?? '',
      start_date: period?.start_date ?? initialDate,
      end_date: period?.end_date ?? initialDate,
      class_ids: period?.class_ids ?? null,
    },
    validationSchema: object({
      name: nameSchema,
      start_date: string().required(),
      end_date: string().required(),
    }),
    async onSubmit(values, pickChanges) {
      const { start_date, end_date, class_ids } = values;
      const closureDates = { school_id: school.id, start_date, end_date };
      const delete_rolls =
        kind === 'closures' ? await confirmRollDeletion(closureDates, class_ids) : undefined;
      if (kind === 'closures' && delete_rolls === undefined) return;
      // A deletion sends every field, so that it covers exactly the rolls that were shown.
      await (period
        ? updateMutation.mutateAsync({
            ...(delete_rolls ? values : pickChanges(values)),
            delete_rolls,
            id: period.id,
          })
        : createMutation.mutateAsync({ ...values, delete_rolls, school_id: school.id }));
      showToast(t(`calendar.${kind}.saved`));
      navigation.goBack();
      if (kind === 'closures' && !period && end_date >= today) void offerAnnouncement(values);
    },
  });
}

export function useCalendarPeriodDeletion(
  kind: CalendarPeriodKind,
): ConfirmedMutation<CalendarPeriod> {
  const { t } = useTranslation();

  return useConfirmedMutation(['calendar'], {
    mutationFn: ({ id }: CalendarPeriod) => REQUESTS_BY_KIND[kind].delete(id),
    getConfirmation: ({ name }) =>
      buildDeletionConfirmation(
        t('calendar.deleteTitle', { name }),
        t(`calendar.${kind}.deleteMessage`),
      ),
    successMessage: t(`calendar.${kind}.deleted`),
    onSuccess: useNavigation().goBack,
  });
}
