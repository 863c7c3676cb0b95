import { type FormikValues, useFormik } from 'formik';
import { useRef } from 'react';
import type { AnyObjectSchema } from 'yup';

import { ApiError, getFieldErrorMessages } from '@/services/api/errors';
import { showErrorToast } from '@/services/errorReporting';

interface FormOptions<Values> {
  /** The keys are the API's field names, so that a server error appears beside its field. */
  initialValues: Values;
  validationSchema: AnyObjectSchema;
  onSubmit: (values: Values) => Promise<void>;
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

/** A form that shows errors after the first submission and keeps its input when a save fails. */
export function useForm<Values extends FormikValues>(options: FormOptions<Values>): Form<Values> {
  // formik.isSubmitting changes a render later, which would let a double tap submit twice.
  const isSubmissionPending = useRef(false);
  const formik = useFormik<Values>({
    ...options,
    async onSubmit(values, { setFieldError }) {
      try {
        await options.onSubmit(values);
      } catch (error) {
        showErrorToast(error);
        if (error instanceof ApiError) {
          Object.entries(getFieldErrorMessages(error)).forEach((entry) => setFieldError(...entry));
        }
      }
    },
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
