import { useState } from 'react';
import { Button } from './Button';
import { ConfirmSheet } from './Sheet';

/** A button that asks first, by default as for a destructive action. Other props go to ConfirmSheet. */
export function ConfirmButton({ label, icon, variant = 'dangerTinted', grow, ...sheetProps }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        grow={grow}
        icon={icon}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          confirmLabel={label}
          onClose={() => setIsConfirming(false)}
          {...sheetProps}
        />
      )}
    </>
  );
}
