import { createContext, type ReactElement, type Ref, use, useImperativeHandle, useRef } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';

/** Leaves room for the label and hint above a control. */
const LABEL_CLEARANCE = 96;

/** Scrolls the enclosing `FormScreen` until `view` is `clearance` below its top. */
export const ScrollToViewContext = createContext<(view: View | null, clearance?: number) => void>(() => undefined);

/** Wraps a control that is not a text input, so that a failed validation scrolls to it. `ref` is the field's. */
export function FocusTarget({
  ref,
  ...viewProps
}: ViewProps & { ref: Ref<{ focus: () => void }> | undefined }): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);

  function focusView(): void {
    Keyboard.dismiss();
    viewRef.current?.focus();
    scrollToView(viewRef.current, LABEL_CLEARANCE);
  }

  useImperativeHandle(ref, () => ({ focus: focusView }));
  return <View ref={viewRef} collapsable={false} tabIndex={-1} {...viewProps} />;
}
