import { joiResolver } from '@hookform/resolvers/joi';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~/api/error-message';
import { loadJoi } from '~/api/load-joi';

function createResolver(rules, t) {
  return async (...resolverArguments) => {
    const Joi = await loadJoi().catch(() => null);
    const [fieldName] = Object.keys(rules);
    if (!Joi) return { values: {}, errors: { [fieldName]: { message: t('errors.network_error') } } };
    const schemas = Object.entries(rules).map(([name, createSchema]) => [name, createSchema(Joi)]);
    return joiResolver(Joi.object(Object.fromEntries(schemas)).unknown())(...resolverArguments);
  };
}

/**
 * A form whose valid values go to `onSubmit`. When that rejects with an `ApiError`, the input stays and the
 * message appears beside its field, or else in `formError`.
 *
 * @param {object} options
 * @param {Record<string, (Joi: import('joi').Root) => import('joi').Schema>} options.rules Fields without a rule pass unchanged.
 * @param {object} options.defaultValues
 * @param {(values: object) => Promise<unknown>} options.onSubmit
 * @param {Record<string, string>} [options.fieldByErrorCode] The field that each API error code concerns.
 */
export function useApiForm({ rules, defaultValues, onSubmit, fieldByErrorCode = {} }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, reset, formState } = useForm({
    defaultValues,
    resolver: createResolver(rules, t),
  });
  const { isSubmitting, isSubmitted, isSubmitSuccessful, isDirty, errors } = formState;

  function showError(error) {
    const fieldError = error.fields?.find(({ field }) => field in rules);
    if (fieldError) {
      setError(fieldError.field, { message: t([`errors.${fieldError.code}`, 'errors.validation_failed']) });
    } else {
      setError(fieldByErrorCode[error.code] ?? 'root', { message: getErrorMessage(error, t) });
    }
  }

  const submitValues = handleSubmit((values) => onSubmit(values).catch(showError));
  // The keyboard's Enter key stays active while the button shows its spinner.
  const submit = () => (isSubmitting ? undefined : submitValues());

  return {
    control,
    submit,
    reset,
    isSubmitting,
    isSubmitted,
    isSubmitSuccessful,
    isDirty,
    formError: errors.root?.message,
  };
}
