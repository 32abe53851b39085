import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { CARD_SHADOW, SCREEN_PADDING } from '@/constants/layout';
import { saveChanges, selectHasUnsavedChanges } from '@/state/device';
import { useAppDispatch } from '@/state/thunks';
import { hideToast, selectToast } from '@/state/toast';

import { FadeIn, FooterHeightContext, Text, Touchable } from '../ui';

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar. */
const MIN_BOTTOM_CLEARANCE = 108;
const FOOTER_GAP = 8;

interface SnackbarProps {
  message: string;
  footerHeight: number;
  action?: { label: string; onPress: () => void };
}

function Snackbar({ message, footerHeight, action }: SnackbarProps) {
  const clearance = Math.max(MIN_BOTTOM_CLEARANCE, footerHeight + FOOTER_GAP);
  const bottom = useSafeAreaInsets().bottom + clearance;

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View
      testID="toast"
      style={{ position: 'absolute', bottom, left: SCREEN_PADDING, right: SCREEN_PADDING }}
    >
      <FadeIn>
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
    </View>
  );
}

/** Shows the current toast. A failed storage write replaces it until a write succeeds. */
function CurrentToast({ footerHeight }: { footerHeight: number }) {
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
    return (
      <Snackbar message={t('common.unsavedChanges')} footerHeight={footerHeight} action={retry} />
    );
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
  return <Snackbar message={message} footerHeight={footerHeight} action={undo} />;
}

/** Shows toasts over `children`, above the focused screen's footer. */
export function ToastHost({ children }: PropsWithChildren) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <FooterHeightContext value={setFooterHeight}>
      {children}
      <CurrentToast footerHeight={footerHeight} />
    </FooterHeightContext>
  );
}
