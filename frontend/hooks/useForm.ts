import { hashKey } from '@tanstack/react-query';
import { type FormikValues, useFormik } from 'formik';
import { useRef } from 'react';
import type { AnyObjectSchema } from 'yup';

import { ApiError, getFieldErrorMessages } from '@/services/api/errors';
import { showErrorToast } from '@/services/errorReporting';

import { useFormRecovery } from './useFormRecovery';

/** Keeps the keys of body that name a changed field, so that an edit reverts nobody else's. */
type ChangePicker = <Body extends object>(body: Body) => Partial<Body>;

interface FormOptions<Values> {
  /** The keys are the API's field names, so that a server error appears beside its field. */
  initialValues: Values;
  validationSchema: AnyObjectSchema;
  onSubmit: (values: Values, pickChanges: ChangePicker) => Promise<void>;
}

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface FormStatus {
  isDirty: boolean;
  isSubmitting: boolean;
  submit: () => void;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  bindField: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  setValues: (changes: Partial<Values>) => void;
  resetValues: (values: Values) => void;
}

function diffValues(values: FormikValues, initialValues: FormikValues): FormikValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => hashKey([value]) !== hashKey([initialValues[name]]),
    ),
  );
}

/** A form that shows errors after the first submission and keeps its input when a save fails. */
export function useForm<Values extends FormikValues>(options: FormOptions<Values>): Form<Values> {
  // formik.isSubmitting changes a render later, which would let a double tap submit twice.
  const isSubmissionPending = useRef(false);
  // A failed save may have reached the server, so its fields are sent again even if reverted.
  const changedFields = useRef(new Set<string>());

  function pickChanges<Body extends object>(body: Body): Partial<Body> {
    const changes: Partial<Body> = {};
    for (const name in body) {
      if (changedFields.current.has(name)) changes[name] = body[name];
    }
    return changes;
  }

  const formik = useFormik<Values>({
    ...options,
    async onSubmit(values, { setFieldError }): Promise<void> {
      Object.keys(diffValues(values, formik.initialValues)).forEach((name) =>
        changedFields.current.add(name),
      );
      try {
        await options.onSubmit(values, pickChanges);
        changedFields.current.clear();
      } catch (error) {
        showErrorToast(error);
        if (error instanceof ApiError) {
          Object.entries(getFieldErrorMessages(error)).forEach((entry) => setFieldError(...entry));
        }
      }
    },
  });
  useFormRecovery({
    fieldNames: Object.keys(formik.initialValues),
    getChanges: () => diffValues(formik.values, formik.initialValues),
    applyChanges: (changes) => void formik.setValues({ ...formik.values, ...changes }),
  });

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    submit() {
      if (isSubmissionPending.current) return;
      isSubmissionPending.current = true;
      void formik.submitForm().finally(() => {
        isSubmissionPending.current = false;
      });
    },
    bindField: (name) => ({
      value: formik.values[name],
      onChange: (value) => void formik.setFieldValue(name, value),
      error: formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined,
    }),
    setValues: (changes) => void formik.setValues((values) => ({ ...values, ...changes })),
    resetValues: (values) => formik.resetForm({ values }),
  };
}
