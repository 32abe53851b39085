import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { Chip, FieldGroup, Sheet } from '@/components/ui';
import { selectCanSignIn, selectPendingEmail } from '@/features/auth/signInSlice';
import { selectUserId } from '@/state/session';
import { ThemeScope, useScheme } from '@/state/theme';

import { TestInbox } from './TestInbox';
import { TestLogins } from './TestLogins';

function SignedOutTools() {
  const [isOpen, setIsOpen] = useState(false);
  const { top } = useSafeAreaInsets();
  const pendingEmail = useSelector(selectPendingEmail);
  const isOnWelcome = !useSelector(selectCanSignIn);
  const scheme = useScheme();
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      {/* Welcome and Sign-in leave the right half of their header empty. */}
      <View className="absolute right-3 mt-1.5 h-11" style={{ top }}>
        <ThemeScope scheme={isOnWelcome ? 'dark' : scheme}>
          <Chip
            role="button"
            icon={pendingEmail ? 'mail-unread-outline' : 'flask-outline'}
            label={pendingEmail ? 'Test inbox' : 'Test logins'}
            onPress={() => setIsOpen(true)}
          />
        </ThemeScope>
      </View>
      <Sheet isOpen={isOpen} title="Development tools" onClose={closeSheet}>
        {pendingEmail && (
          <FieldGroup label="Inbox">
            <TestInbox recipient={pendingEmail.address} onClose={closeSheet} />
          </FieldGroup>
        )}
        <FieldGroup label="Sign in with one tap">
          <TestLogins />
        </FieldGroup>
      </Sheet>
    </>
  );
}

export function AccountTools() {
  return useSelector(selectUserId) === undefined ? <SignedOutTools /> : null;
}
