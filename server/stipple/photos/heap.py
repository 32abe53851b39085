"""Controls glibc's allocator. With another C library, these functions do nothing."""

import ctypes
import platform

# The `mallopt` parameters, from glibc's malloc.h.
M_TRIM_THRESHOLD = -1
M_MMAP_THRESHOLD = -3
M_ARENA_MAX = -8

MAX_HEAP_BLOCK_BYTES = 32 * 1024 * 1024
"""A larger block gets a mapping of its own. This is glibc's upper limit."""
MAX_FREE_HEAP_BYTES = 128 * 1024 * 1024
"""Holds the buffers of one 12 MP scan."""

GLIBC = ctypes.CDLL(None) if platform.libc_ver()[0] == "glibc" else None


def configure_heap() -> None:
    """Make all threads share one heap, which keeps a scan's freed buffers for the next scan.

    By default they return to the kernel, and faulting them in again takes a third of a scan's time.
    Call it before a model starts threads, whose heaps `release_free_heap` could not shrink.
    """
    if GLIBC:
        GLIBC.mallopt(M_ARENA_MAX, 1)
        GLIBC.mallopt(M_MMAP_THRESHOLD, MAX_HEAP_BLOCK_BYTES)
        GLIBC.mallopt(M_TRIM_THRESHOLD, MAX_FREE_HEAP_BYTES)


def release_free_heap() -> None:
    if GLIBC:
        GLIBC.malloc_trim(0)
