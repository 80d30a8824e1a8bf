import { createContext, use, useState } from 'react';
import { DiscardSheet } from '../ui';

/** True while the calculator has typed values that another kind, person or week would replace. */
export const HasUnsavedChangesContext = createContext(false);

/** Wraps a selector's `onChange` so that it asks first. The selector renders `discardSheet`. */
export function useConfirmedChange(currentValue, onChange) {
  const hasUnsavedChanges = use(HasUnsavedChangesContext);
  const [pendingChange, setPendingChange] = useState(null);

  function requestChange(value) {
    if (hasUnsavedChanges && value !== currentValue) setPendingChange({ value });
    else onChange(value);
  }

  const discardSheet = pendingChange && (
    <DiscardSheet
      onConfirm={() => onChange(pendingChange.value)}
      onClose={() => setPendingChange(null)}
    />
  );
  return { requestChange, discardSheet };
}
