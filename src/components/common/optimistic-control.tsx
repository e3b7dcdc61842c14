import { type ReactElement, startTransition, useOptimistic } from 'react';

interface OptimisticControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  renderControl: (value: Value, onChange: (value: Value) => void) => ReactElement;
}

/** Shows a filter's new value at once, and lets the list that owns the value re-render afterwards. */
export function OptimisticControl<Value extends string>({
  value,
  onChange,
  renderControl,
}: OptimisticControlProps<Value>): ReactElement {
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);
  return renderControl(optimisticValue, (nextValue) =>
    startTransition(() => {
      setOptimisticValue(nextValue);
      onChange(nextValue);
    })
  );
}
