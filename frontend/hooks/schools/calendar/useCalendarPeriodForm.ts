import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { type Form, useForm } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import {
  type CalendarPeriod,
  type CalendarPeriodCreate,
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

type CalendarPeriodValues = Omit<CalendarPeriodCreate, 'school_id'>;

const REQUESTS_BY_KIND = {
  terms: {
    create: (body: CalendarPeriodCreate) => createTerm({ body }),
    update: (id: string, body: CalendarPeriodValues) => updateTerm({ path: { term_id: id }, body }),
    delete: (id: string) => deleteTerm({ path: { term_id: id } }),
  },
  closures: {
    create: (body: CalendarPeriodCreate) => createClosure({ body }),
    update: (id: string, body: CalendarPeriodValues) =>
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
  const savePeriod = useApiMutation(['calendar'], {
    mutationFn: (values: CalendarPeriodValues) =>
      period
        ? requests.update(period.id, values)
        : requests.create({ ...values, school_id: school.id }),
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
    async onSubmit(values) {
      await savePeriod.mutateAsync(values);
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
