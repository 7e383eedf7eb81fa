import { getIn, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { validateValues } from '#domain/validation.js';
import { describeIssue } from '../utils/describeError.js';
import { useAsyncAction } from './useAsyncAction.js';

/**
 * Formik state validated by a domain schema.
 * - `getPayload(values)` maps the form's values to the schema's input; by default they are equal.
 * - `getFieldIssues(payload)` adds `{ field, issue }` entries that depend on cached data.
 * - `onSubmit(payload, submitOptions)` gets the normalized payload. If it rejects with a field
 *   error, that field shows it; any other error is `submitError`. With the submit option
 *   `skipsValidation`, it also runs for invalid values, with a null payload.
 *
 * Fields take the returned form and a `name`, which is a path such as `lines[0].qty`.
 */
export function useForm({
  initialValues,
  schema,
  getPayload = values => values,
  getFieldIssues = () => [],
  onSubmit,
}) {
  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
  });
  const { runAction, runningAction, error, clearError } = useAsyncAction();
  const [submitCount, setSubmitCount] = useState(0);
  const isSubmitAttempted = submitCount > 0;
  const renderedFieldNames = useRef(new Set()).current;

  const { values: payload, fieldIssues: schemaIssues } = validateValues(
    schema,
    getPayload(formik.values),
  );
  const fieldIssues = payload ? getFieldIssues(payload) : schemaIssues;
  const serverFieldIssue = renderedFieldNames.has(error?.details?.field)
    ? error.details
    : null;

  function getFieldError(name) {
    const isVisible = isSubmitAttempted || getIn(formik.touched, name) === true;
    const fieldIssue = [
      ...(isVisible ? fieldIssues : []),
      serverFieldIssue,
    ].find(entry => entry?.field === name);
    return fieldIssue && describeIssue(fieldIssue.issue);
  }

  function setValue(name, value) {
    clearError();
    formik.setFieldValue(name, value);
  }

  function getField(name) {
    renderedFieldNames.add(name);
    const value = getIn(formik.values, name);
    return {
      value,
      error: getFieldError(name),
      setValue: newValue => setValue(name, newValue),
      // Leaving an empty field is not yet an error.
      markTouched: () => formik.setFieldTouched(name, Boolean(value)),
    };
  }

  async function submitForm(submitOptions = {}) {
    // On a small screen, the keyboard leaves no room for errors.
    Keyboard.dismiss();
    if (fieldIssues.length === 0 || submitOptions.skipsValidation) {
      await runAction(submitOptions.name ?? 'submit', () =>
        onSubmit(payload, submitOptions),
      );
    }
    setSubmitCount(count => count + 1);
  }

  return {
    values: formik.values,
    initialValues: formik.initialValues,
    isDirty: formik.dirty,
    // The `name` in the options of the running submission, `submit` by default, or null.
    runningAction,
    // The number of finished submit attempts, including invalid ones.
    submitCount,
    hasFieldErrors:
      (isSubmitAttempted && fieldIssues.length > 0) ||
      serverFieldIssue !== null,
    submitError: serverFieldIssue ? null : error,
    getField,
    setValue,
    submitForm,
  };
}
