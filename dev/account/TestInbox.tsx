import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { Banner, Button, Card, LoadingState, Text } from '@/components/ui';

import { listInboxMessages, type InboxMessage } from './devApi';

/** Shows the latest e-mail that the mail stand-in received for `recipient`. */
export function TestInbox({ recipient, onClose }: { recipient: string; onClose: () => void }) {
  const [messages, setMessages] = useState<InboxMessage[]>();

  useEffect(() => {
    listInboxMessages().then(setMessages, () => setMessages([]));
  }, []);

  function openLink(link: string) {
    onClose();
    router.navigate(`/email-link?${new URL(link).hash.slice(1)}`);
  }

  if (!messages) return <LoadingState cardHeights={[180]} />;
  const message = messages.find((candidate) => candidate.recipient === recipient);
  if (!message) {
    return (
      <Banner message="This inbox shows mail to @example.com only. Other codes appear in the dev server's terminal." />
    );
  }
  return (
    <Card className="gap-2">
      <Text variant="caption" color="textMuted">
        To {recipient}
      </Text>
      <Text selectable variant="title">
        {message.code}
      </Text>
      <Text selectable variant="footnote" color="textMuted">
        {message.link}
      </Text>
      <Button label="Open the link" icon="open-outline" onPress={() => openLink(message.link)} />
    </Card>
  );
}
