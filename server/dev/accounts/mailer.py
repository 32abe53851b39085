"""A mail stand-in with an in-memory inbox."""

import re
from collections import deque
from email.message import EmailMessage

from stipple.core.schemas import ApiModel

MAX_INBOX_MESSAGES = 50
LINK_AND_CODE_PATTERN = re.compile(r"(?P<link>https?://\S+)\s.*\b(?P<code>\d{6})\b", re.DOTALL)


class InboxMessage(ApiModel):
    recipient: str
    link: str
    code: str


def read_sign_in_message(message: EmailMessage) -> InboxMessage:
    body = message.get_body(("plain",))
    match = LINK_AND_CODE_PATTERN.search(body.get_content()) if body else None
    if match is None:
        raise ValueError("message has no plain-text part with a link and a code.")
    return InboxMessage(recipient=message["To"], link=match["link"], code=match["code"])


class InboxMailer:
    def __init__(self) -> None:
        self.messages: deque[InboxMessage] = deque(maxlen=MAX_INBOX_MESSAGES)
        """Newest first."""

    def send_message(self, message: EmailMessage) -> None:
        inbox_message = read_sign_in_message(message)
        # Anyone on the local network can read the inbox, so it holds no real address's code.
        if inbox_message.recipient.endswith("@example.com"):
            self.messages.appendleft(inbox_message)
        else:
            print(f"Sign-in code: {inbox_message.code}  Link: {inbox_message.link}", flush=True)
