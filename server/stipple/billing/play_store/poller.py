"""Queries the Google Play subscriptions that are due, since its push messages need Pub/Sub."""

from collections.abc import Sequence
from concurrent.futures import Future
from datetime import timedelta

import structlog
from sqlalchemy import select

from stipple.billing.models import Subscription
from stipple.billing.play_store.client import PlayStoreClient
from stipple.billing.play_store.service import refresh_subscription
from stipple.core.clock import get_current_time
from stipple.core.runtime import Runtime

BATCH_SIZE = 30
RETRY_DELAY = timedelta(minutes=5)

logger = structlog.get_logger()


class PlayStorePoller:
    def __init__(self, runtime: Runtime, client: PlayStoreClient) -> None:
        self._session_factory = runtime.session_factory
        self._executor = runtime.create_executor(1)
        self._client = client
        self._batch: Future[None] | None = None

    def start_batch(self) -> None:
        """Uses its own thread, so that a slow store does not delay other scheduled tasks."""
        if self._batch is None or self._batch.done():
            self._batch = self._executor.submit(self._refresh_batch, self._claim_due_tokens())

    def _claim_due_tokens(self) -> list[str]:
        """Postpone each check, which hides it from other processes and schedules its retry."""
        now = get_current_time()
        with self._session_factory.begin() as session:
            subscriptions = session.scalars(
                select(Subscription)
                .where(Subscription.next_check_at <= now)
                .order_by(Subscription.next_check_at)
                .limit(BATCH_SIZE)
                .with_for_update(skip_locked=True)
            ).all()
            for subscription in subscriptions:
                subscription.next_check_at = now + RETRY_DELAY
            return [subscription.store_subscription_id for subscription in subscriptions]

    def _refresh_batch(self, purchase_tokens: Sequence[str]) -> None:
        for purchase_token in purchase_tokens:
            try:
                with self._session_factory() as session:
                    refresh_subscription(session, self._client, purchase_token)
            except Exception:
                logger.exception("play_subscription_not_refreshed")
