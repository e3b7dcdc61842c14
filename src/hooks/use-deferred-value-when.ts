import { useDeferredValue } from 'react';

/** Like `useDeferredValue` when `isDeferred`. Otherwise it returns `value` and schedules no second render. */
export function useDeferredValueWhen<Value extends object | string>(isDeferred: boolean, value: Value): Value {
  return useDeferredValue(isDeferred ? value : null) ?? value;
}
