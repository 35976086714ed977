import { useFormik } from 'formik';
import type { FormikErrors, FormikHelpers, FormikValues } from 'formik';
import { useState } from 'react';
import { ValidationError, type AnySchema } from 'yup';
import { getErrorMessage } from '@/i18n/error-message';
import { getValidationMessage } from '@/i18n/validation-message';

interface ValidatedFormOptions<Values> {
  schema: Pick<AnySchema, 'validate'>;
  initialValues: Values;
  onSubmit: (values: Values, helpers: FormikHelpers<Values>) => unknown;
  /** Returns the form's own message for an error, or undefined for the common one. */
  translateError?: (error: ValidationError) => string | undefined;
  enableReinitialize?: boolean;
}

interface TextBinding {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

interface ValueBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

export type ValidatedForm<Values extends FormikValues> = ReturnType<typeof useFormik<Values>> & {
  bindText(name: keyof Values & string): TextBinding;
  bindValue<Name extends keyof Values & string>(name: Name): ValueBinding<Values[Name]>;
  submit(): void;
  /** The translated message of the error that `onSubmit` last threw. */
  submitError: string | undefined;
};

async function findErrors<Values extends FormikValues>(
  values: Values,
  { schema, translateError }: ValidatedFormOptions<Values>,
): Promise<FormikErrors<Values>> {
  const messages: Record<string, string> = {};
  try {
    await schema.validate(values, { abortEarly: false });
  } catch (failure) {
    if (!ValidationError.isError(failure)) throw failure;
    for (const error of failure.inner) {
      // An error in "artists[2]" is shown on the "artists" field.
      const [fieldName] = (error.path ?? '').split(/[.[]/);
      messages[fieldName] ??= translateError?.(error) ?? getValidationMessage(error);
    }
  }
  return messages as FormikErrors<Values>;
}

/** Formik, validated by a yup schema, with translated errors and props for the form controls. */
export function useValidatedForm<Values extends FormikValues>(
  options: ValidatedFormOptions<Values>,
): ValidatedForm<Values> {
  const [submitError, setSubmitError] = useState<string>();
  const formik = useFormik<Values>({
    initialValues: options.initialValues,
    enableReinitialize: options.enableReinitialize,
    validate: (values) => findErrors(values, options),
    onSubmit: async (values, helpers) => {
      setSubmitError(undefined);
      try {
        await options.onSubmit(values, helpers);
      } catch (error) {
        setSubmitError(getErrorMessage(error));
      }
    },
  });

  function getVisibleError(name: string): string | undefined {
    const { touched, error } = formik.getFieldMeta(name);
    return touched || formik.submitCount > 0 ? error : undefined;
  }

  return {
    ...formik,
    submitError,
    submit: () => {
      if (!formik.isSubmitting) void formik.submitForm();
    },
    bindText: (name) => ({
      value: String(formik.values[name] ?? ''),
      error: getVisibleError(name),
      onChangeText: (text) => void formik.setFieldValue(name, text),
      onBlur: () => {
        // An error on an empty field would move the button that the user is about to press.
        if (formik.values[name]) void formik.setFieldTouched(name);
      },
    }),
    bindValue: (name) => ({
      value: formik.values[name],
      error: getVisibleError(name),
      onChange: (value) => void formik.setFieldValue(name, value),
    }),
  };
}
