import { createContext, use, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { FormScrollView } from '@/components/forms/FormScrollView';

const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

/** Returns the function that scrolls the surrounding `FormBody` to a field's view. */
export function useScrollToField(): (field: View | null) => void {
  const scrollToField = use(ScrollToFieldContext);
  return field => {
    if (field) scrollToField?.(field);
  };
}

interface FormBodyProps {
  footer: ReactNode;
  children: ReactNode;
}

export function FormBody({ footer, children }: FormBodyProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  function scrollToField(field: View): void {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }

  return (
    <FormScrollView ref={scrollViewRef} footer={footer} className="px-screenMargin pb-6 pt-3">
      <View ref={contentRef} collapsable={false} className="gap-4">
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </FormScrollView>
  );
}
