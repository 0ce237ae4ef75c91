import { useImperativeHandle, useRef, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';
import { useScrollToField } from './FormBody';

interface FormControlProps<Values extends FieldValues, Input, Name extends FieldPath<Values>> {
  control: Control<Values, unknown, Input>;
  name: Name;
  children: (
    field: Pick<ControllerRenderProps<Values, Name>, 'value' | 'onChange'> & { error?: string },
  ) => ReactNode;
}

/** Binds a control that cannot take focus to a field, and scrolls to it when the field is invalid. */
export function FormControl<Values extends FieldValues, Input, Name extends FieldPath<Values>>({
  control,
  name,
  children,
}: FormControlProps<Values, Input, Name>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const viewRef = useRef<View>(null);
  const scrollToField = useScrollToField();
  useImperativeHandle(ref, () => ({ focus: () => scrollToField(viewRef.current) }));
  // The server reports a refused item, such as `photoKeys.2`, at its index.
  const error = [fieldState.error].flat().find(Boolean)?.message;
  return (
    <View ref={viewRef} collapsable={false}>
      {children({ value, onChange, error })}
    </View>
  );
}
