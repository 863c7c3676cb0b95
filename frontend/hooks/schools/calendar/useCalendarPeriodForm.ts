import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useCreateMutation } from '@/hooks/useCreateMutation';
import { type Form, useForm } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import {
  type CalendarPeriod,
  type CalendarPeriodCreate,
  type CalendarPeriodUpdate,
  createClosure,
  createTerm,
  deleteClosure,
  deleteTerm,
  updateClosure,
  updateTerm,
} from '@/services/api/generated';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';
import { nameSchema, object, string } from '@/utils/domain/validation';

import type { CalendarPeriodKind } from './useCalendar';

type CalendarPeriodValues = Omit<CalendarPeriodCreate, 'id' | 'school_id'>;

const REQUESTS_BY_KIND = {
  terms: {
    create: createTerm,
    update: (id: string, body: CalendarPeriodUpdate) => updateTerm({ path: { term_id: id }, body }),
    delete: (id: string) => deleteTerm({ path: { term_id: id } }),
  },
  closures: {
    create: createClosure,
    update: (id: string, body: CalendarPeriodUpdate) =>
      updateClosure({ path: { closure_id: id }, body }),
    delete: (id: string) => deleteClosure({ path: { closure_id: id } }),
  },
};

export function useCalendarPeriodForm(
  kind: CalendarPeriodKind,
  period?: CalendarPeriod,
): Form<CalendarPeriodValues> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const school = useSchool();
  const requests = REQUESTS_BY_KIND[kind];
  const createMutation = useCreateMutation<CalendarPeriod, CalendarPeriodCreate>(['calendar'], {
    create: requests.create,
    update: ({ id }, body) => requests.update(id, body),
  });
  const updateMutation = useApiMutation(['calendar'], {
    mutationFn: ({ id, ...body }: CalendarPeriodUpdate & { id: string }) =>
      requests.update(id, body),
  });

  return useForm({
    initialValues: {
      name: period?.name ?? '',
      start_date: period?.start_date ?? '',
      end_date: period?.end_date ?? '',
    },
    validationSchema: object({
      name: nameSchema,
      start_date: string().required(),
      end_date: string().required(),
    }),
    async onSubmit(values, pickChanges) {
      await (period
        ? updateMutation.mutateAsync({ ...pickChanges(values), id: period.id })
        : createMutation.mutateAsync({ ...values, school_id: school.id }));
      showToast(t(`calendar.${kind}.saved`));
      navigation.goBack();
    },
  });
}

interface CalendarPeriodDeletion {
  isDeleting: boolean;
  deletePeriod: (period: CalendarPeriod) => Promise<void>;
}

export function useCalendarPeriodDeletion(kind: CalendarPeriodKind): CalendarPeriodDeletion {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteMutation = useApiMutation(['calendar'], {
    mutationFn: REQUESTS_BY_KIND[kind].delete,
    onSuccess() {
      showToast(t(`calendar.${kind}.deleted`));
      navigation.goBack();
    },
  });

  return {
    isDeleting: deleteMutation.isPending,
    async deletePeriod({ id, name }) {
      const isConfirmed = await requestConfirmation({
        title: t('calendar.deleteTitle', { name }),
        message: t(`calendar.${kind}.deleteMessage`),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) deleteMutation.mutate(id);
    },
  };
}
