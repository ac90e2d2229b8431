import { useController } from 'react-hook-form';

import { Input } from '~/components/input';

/** An Input bound to the react-hook-form field `name`. */
export function FormInput({ control, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <Input
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
