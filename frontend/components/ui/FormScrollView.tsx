import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import type { FormStatus } from '@/hooks/useForm';

import { InvalidFieldsContext } from './FieldFrame';

/** The footer's height, plus room for the focused field's error. */
const KEYBOARD_OFFSET = 130;

function measureTop(view: View, container: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

interface FormScrollViewProps {
  form: FormStatus;
  children: ReactNode;
}

/** Keeps the focused field above the keyboard, and shows the first error after a submission. */
export function FormScrollView({ form, children }: FormScrollViewProps): ReactElement {
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const container = content.current;
    if (form.isSubmitting || invalidFields.size === 0 || !container) return;
    void Promise.all([...invalidFields].map((field) => measureTop(field, container))).then(
      (offsets) => scrollView.current?.scrollTo({ y: Math.min(...offsets) }),
    );
  }, [form.isSubmitting, invalidFields]);

  return (
    <KeyboardAwareScrollView
      ref={scrollView}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
    >
      <View
        ref={content}
        collapsable={false}
        className="gap-4 px-5"
        style={{ paddingBottom: KEYBOARD_OFFSET }}
      >
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
