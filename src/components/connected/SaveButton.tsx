import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getErrorMessage } from '@/i18n/errorMessage';
import { setResourceSaved, unsaveUndone, type SavableResource } from '@/state/savedResources';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { Button, type ButtonProps } from '../ui';

interface SaveButtonProps extends Omit<ButtonProps, 'icon' | 'isLoading' | 'onPress'> {
  resource: SavableResource;
  isSaved: boolean;
  unsavedMessage: string;
}

/** Toggles `isSaved` of `resource`. A toast reports a failure, or offers to undo a removal. */
export function SaveButton({ resource, isSaved, unsavedMessage, ...props }: SaveButtonProps) {
  const dispatch = useAppDispatch();
  const toggle = useAsyncAction(async () => {
    const { error } = await dispatch(setResourceSaved(resource, !isSaved));
    if (error) {
      dispatch(showToast({ message: getErrorMessage(error) }));
    } else if (isSaved) {
      dispatch(showToast({ message: unsavedMessage, undoAction: unsaveUndone(resource) }));
    }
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
