import type { MutationStatus } from '@tanstack/react-query';

import { Banner } from '../ui/banner';
import { Button } from '../ui/button';

interface SaveButtonProps {
  label: string;
  status: MutationStatus;
  isDisabled?: boolean;
  onPress: () => void;
}

export function SaveButton({ status, ...buttonProps }: SaveButtonProps) {
  return (
    <>
      {status === 'error' && (
        <Banner
          tone="danger"
          title="Couldn’t save"
          message="Free up some space on your phone and try again."
        />
      )}
      <Button isBusy={status === 'pending'} {...buttonProps} />
    </>
  );
}
