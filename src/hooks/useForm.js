import { changedFields } from '@rateleaf/core/fields.js';
import { useFormik } from 'formik';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost.js';
import { useAttempt } from './useAttempt.js';
import { useServices } from './useServices.js';

/**
 * Formik over one of core's form readers: `read(typed, typing)` gives `{values, errors}`. Next moves through the
 * fields in the order of `initialValues`.
 */
export function useForm(initialValues, read) {
  const { t } = useTranslation();
  const { typing } = useServices();
  const attempt = useAttempt();
  const formik = useFormik({ initialValues, initialStatus: {}, validateOnChange: false, validateOnBlur: false });
  const { values: typed, touched, status } = formik;
  const reading = useMemo(() => read(typed, typing), [read, typed, typing]);
  const [inputs] = useState(() => new Map());
  const [asOpened] = useState(reading.values);

  function errorOf(name) {
    const { refusal, wasSubmitted } = status;
    if (refusal?.field === name && refusal.typed === typed[name]) return t(refusal.code, refusal.params);
    const error = reading.errors[name];
    // Passing through an empty field is not yet a mistake.
    const isDue = error && (wasSubmitted || (touched[name] && error.code !== 'errors.required'));
    return isDue ? t(error.code, error.params) : undefined;
  }

  function focusAfter(name) {
    const names = Object.keys(typed);
    const next = names.slice(names.indexOf(name) + 1).find((later) => inputs.get(later));
    if (next) inputs.get(next).focus();
    else inputs.get(name).blur();
  }

  /** Focuses the first invalid field, or shows its error in a toast if the field has no input. */
  function showFirstError(errors) {
    const name = [...Object.keys(typed), ...Object.keys(errors)].find((candidate) => errors[candidate]);
    const input = inputs.get(name);
    if (input) {
      input.focus();
      input.scrollIntoView();
    } else {
      showToast(t(errors[name].code, errors[name].params), { isError: true });
    }
  }

  /** Gives a press handler. `save(values, changed)` runs only when every field reads; a refusal shows at its field. */
  const submit = (save) => () =>
    attempt(async () => {
      if (Object.keys(reading.errors).length > 0) {
        formik.setStatus({ wasSubmitted: true });
        return showFirstError(reading.errors);
      }
      try {
        return await save(reading.values, changedFields(asOpened, reading.values));
      } catch (error) {
        const { field, code, params } = error;
        if (!(field in typed)) throw error;
        formik.setStatus({ wasSubmitted: true, refusal: { field, code, params, typed: typed[field] } });
        return showFirstError({ [field]: error });
      }
    });

  return {
    ...reading,
    typed,
    inputs,
    isDirty: formik.dirty,
    set: formik.setFieldValue,
    errorOf,
    submit,
    /** Props for a control with `value` and `onChange`. */
    choice: (name) => ({ value: typed[name], onChange: (value) => formik.setFieldValue(name, value) }),
    /** Props for a `TextField`. */
    field: (name) => ({
      ref: (input) => void inputs.set(name, input),
      value: typed[name],
      error: errorOf(name),
      onChangeText: (text) => formik.setFieldValue(name, text),
      onBlur: () => reading.errors[name] && formik.setFieldTouched(name),
      onSubmitEditing: () => focusAfter(name),
    }),
  };
}
