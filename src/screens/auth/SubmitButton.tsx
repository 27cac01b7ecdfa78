import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';

interface SubmitButtonProps {
  label: string;
  action: { isRunning: boolean; errorMessage: string | undefined };
  onPress: () => void;
}

/** A form's main button, with the reason that its last attempt failed above it. */
export function SubmitButton({ label, action, onPress }: SubmitButtonProps) {
  return (
    <>
      <ErrorNotice message={action.errorMessage} />
      <Button label={label} size="large" isLoading={action.isRunning} onPress={onPress} />
    </>
  );
}
