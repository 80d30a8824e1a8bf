import { useState } from 'react';
import { Button, ConfirmSheet } from '../ui';

/** A button for a destructive action, which asks first. Other props go to the ConfirmSheet. */
export function ConfirmButton({ label, icon, ...sheetProps }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerTinted"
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
