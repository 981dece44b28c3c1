// A form whose fields hold text as typed, and whose schemas turn that text into stored values.
import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { parseFields } from '@/domain/fieldSchemas';

import { useToast } from './useToast';

/**
 * createSchemas(values) returns a schema for each field name; it may depend on other values, such
 * as the currency. `data` holds the parsed values of the valid fields.
 */
export function useSchemaForm(initialValues, createSchemas) {
  const { t } = useTranslation();
  const { showProblem } = useToast();
  const [savedValues, setSavedValues] = useState(initialValues);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const formApi = useForm({ defaultValues: savedValues });
  const values = useStore(formApi.store, (state) => state.values);
  const parseValues = (formValues) => parseFields(createSchemas(formValues), formValues);
  const { data, errorCodes, isValid } = parseValues(values);
  const isChanged = (name) => values[name] !== savedValues[name];

  return {
    formApi,
    values,
    data,
    isValid,
    isChanged,
    hasChanges: Object.keys(values).some(isChanged),

    /** An empty required field shows its error once it was touched or the form was submitted. */
    getErrorCode(name, isTouched) {
      const isHidden = errorCodes[name] === 'required' && !isTouched && !wasSubmitted;
      return isHidden ? undefined : errorCodes[name];
    },

    setValues(changes) {
      Object.entries(changes).forEach(([name, value]) => formApi.setFieldValue(name, value));
    },

    /** Returns the current { values, data }, or null after naming the first invalid field. */
    submitValues() {
      const currentValues = formApi.state.values;
      const result = parseValues(currentValues);
      if (result.isValid) return { values: currentValues, data: result.data };

      const [invalidName] = Object.keys(result.errorCodes);
      setWasSubmitted(true);
      Keyboard.dismiss();
      showProblem(t('validation.checkField', { label: t(`fields.${invalidName}`) }));
      return null;
    },

    /** Makes submittedValues the baseline of hasChanges. Edits made during the save still count. */
    markSaved: setSavedValues,
  };
}
