import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getErrorMessage } from '@/i18n/errorMessage';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { Button, type ButtonProps } from './Button';

interface SaveButtonProps extends Omit<ButtonProps, 'icon' | 'isLoading' | 'onPress'> {
  isSaved: boolean;
  unsavedMessage: string;
  requestUpdate: (update: { isSaved: boolean }) => Promise<{ error?: unknown }>;
}

/** Toggles `isSaved` of a server resource, and reports a removal or a failure in a toast. */
export function SaveButton({ isSaved, unsavedMessage, requestUpdate, ...props }: SaveButtonProps) {
  const dispatch = useAppDispatch();
  const toggle = useAsyncAction(async () => {
    const { error } = await requestUpdate({ isSaved: !isSaved });
    if (error) dispatch(showToast({ message: getErrorMessage(error) }));
    else if (isSaved) dispatch(showToast({ message: unsavedMessage }));
  });

  return (
    <Button
      {...props}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      isLoading={toggle.isPending}
      onPress={toggle.runAction}
    />
  );
}
