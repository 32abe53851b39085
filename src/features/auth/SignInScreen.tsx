import { useState } from 'react';
import { useSelector } from 'react-redux';

import { CodeStep } from './CodeStep';
import { CODE_LIFETIME_MS } from './emailInput';
import { EmailStep } from './EmailStep';
import { selectPendingEmail } from './signInSlice';

export function SignInScreen() {
  const pendingEmail = useSelector(selectPendingEmail);
  const [openedAt] = useState(Date.now);
  const [emailText, setEmailText] = useState(pendingEmail?.address ?? '');

  if (pendingEmail && openedAt < pendingEmail.sentAt + CODE_LIFETIME_MS) {
    return <CodeStep email={pendingEmail.address} />;
  }
  return <EmailStep text={emailText} onChangeText={setEmailText} />;
}
