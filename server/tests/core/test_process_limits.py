import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, suppress
from functools import partial
from threading import Barrier, BrokenBarrierError

import cv2
import pytest
from threadpoolctl import threadpool_info, threadpool_limits

from stipple.app import run_lifespan
from stipple.core.body_limit import MAX_TEXT_BODY_BYTES
from stipple.core.photo_uploads import MAX_CONCURRENT_UPLOADS
from stipple.core.runtime import create_runtime


def test_started_app_bounds_the_threads_of_the_libraries(app):
    async def read_thread_counts():
        async with run_lifespan(app):
            return {cv2.getNumThreads(), *(pool["num_threads"] for pool in threadpool_info())}

    cv2.setNumThreads(4)
    with threadpool_limits(4):
        assert asyncio.run(read_thread_counts()) == {1}


def test_connection_beyond_the_pool_size_waits(database_url):
    engine = create_runtime(database_url, pool_size=3).session_factory().get_bind()

    with ThreadPoolExecutor(1) as executor, ExitStack() as connections:
        for _ in range(3):
            connections.enter_context(engine.connect())

        with pytest.raises(TimeoutError):
            executor.submit(lambda: engine.connect().close()).result(timeout=0.5)


@pytest.mark.parametrize(("byte_count", "is_limited"), [(MAX_TEXT_BODY_BYTES, True), (1, False)])
def test_only_large_uploads_wait_for_their_turn(
    create_user, upload_scan, photo_store, byte_count, is_limited
):
    users = [create_user() for _ in range(MAX_CONCURRENT_UPLOADS + 1)]
    barrier = Barrier(len(users), timeout=1)

    def wait_for_all_uploads(photo_path, photo):
        with suppress(BrokenBarrierError):
            barrier.wait()

    photo_store.save_photo = wait_for_all_uploads
    with ThreadPoolExecutor(len(users)) as executor:
        responses = executor.map(partial(upload_scan, photo=bytes(byte_count)), users)
        statuses = {response.status_code for response in responses}

    assert (statuses, barrier.broken) == ({202}, is_limited)
