"""Keeps garbage collection out of request latency."""

import gc

YOUNG_GENERATION_THRESHOLD = 50_000


def tune_garbage_collector() -> None:
    """Exempt the objects of start-up, which a full collection takes half a second to scan."""
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
