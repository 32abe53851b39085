import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { CARD_SHADOW, SCREEN_PADDING } from '@/constants/layout';
import { saveChanges, selectHasUnsavedChanges } from '@/state/device';
import { useAppDispatch } from '@/state/thunks';
import { hideToast, selectToast } from '@/state/toast';

import { FadeIn, Text, Touchable } from '../ui';

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar, and a screen footer with one row of buttons and a footnote. */
const BOTTOM_CLEARANCE = 108;

interface SnackbarProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

function Snackbar({ message, action }: SnackbarProps) {
  const bottom = useSafeAreaInsets().bottom + BOTTOM_CLEARANCE;

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <FadeIn style={{ position: 'absolute', bottom, left: SCREEN_PADDING, right: SCREEN_PADDING }}>
      <View
        role="status"
        className="min-h-12 flex-row items-center rounded-card bg-textPrimary pl-4"
        style={{ boxShadow: CARD_SHADOW }}
      >
        <Text variant="caption" color="background" className="flex-1 py-3 pr-4">
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} className="min-h-11 justify-center pl-2 pr-4">
            <Text variant="bodyStrong" color="background">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </FadeIn>
  );
}

/** Shows the current toast. A failed storage write replaces it until a write succeeds. */
export function ToastHost() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useSelector(selectToast);
  const hasUnsavedChanges = useSelector(selectHasUnsavedChanges);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => dispatch(hideToast()), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, toast]);

  if (hasUnsavedChanges) {
    const retry = { label: t('common.retry'), onPress: () => void dispatch(saveChanges()) };
    return <Snackbar message={t('common.unsavedChanges')} action={retry} />;
  }
  if (!toast) return null;

  const { message, undoAction } = toast;
  const undo = undoAction && {
    label: t('common.undo'),
    onPress() {
      dispatch(undoAction);
      dispatch(hideToast());
    },
  };
  return <Snackbar message={message} action={undo} />;
}
