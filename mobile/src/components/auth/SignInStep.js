import { useState } from 'react';
import { useAction } from '../../utils/useAction';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';
import { Input } from '../ui/Input';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

/**
 * One field and its button. Only the server validates it, which keeps the form and schema libraries
 * out of the first download. Other props go to the Input.
 */
export function SignInStep({ title, intro, submitLabel, onSubmit, ...inputProps }) {
  const [error, setError] = useState(null);
  const { run, isPending } = useAction(() => {
    setError(null);
    return onSubmit();
  }, setError);
  return (
    <>
      <Column gap="xs">
        <Text variant="header" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="secondary">{intro}</Text>
      </Column>
      <FieldFrame label={inputProps.label} error={error}>
        <Input hasError={error !== null} enterKeyHint="go" onSubmitEditing={run} {...inputProps} />
      </FieldFrame>
      <Button large label={submitLabel} isBusy={isPending} onPress={run} />
    </>
  );
}
