// A TextField bound to one value of a useSchemaForm. Its label defaults to fields.<name>.
import { useField } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

export function FormField({ form, name, errorCode, onBlur, ...props }) {
  const { t } = useTranslation();
  const field = useField({ form: form.formApi, name });
  return (
    <TextField
      label={t(`fields.${name}`)}
      value={field.state.value}
      errorCode={errorCode ?? form.getErrorCode(name, field.state.meta.isTouched)}
      onChangeText={field.handleChange}
      onBlur={() => {
        field.handleBlur();
        onBlur?.();
      }}
      {...props}
    />
  );
}

/** A numeric field with a unit, for which empty text means 0. */
export function OptionalNumberField(props) {
  return <FormField isNumeric placeholder="0" {...props} />;
}
