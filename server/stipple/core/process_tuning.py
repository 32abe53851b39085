"""Process-wide settings of the interpreter and the native libraries."""

import gc

import cv2
from threadpoolctl import threadpool_limits

YOUNG_GENERATION_THRESHOLD = 50_000


def tune_process() -> None:
    """Call once, after the models are loaded."""
    # Jobs already run in parallel, and the libraries' own threads double the CPU time of a scan.
    cv2.setNumThreads(1)
    threadpool_limits(1)
    # A full collection takes half a second to scan the objects of start-up.
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
