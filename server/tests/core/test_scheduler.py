from threading import Event
from unittest.mock import Mock

from stipple.core.scheduler import Scheduler


def test_hung_task_does_not_prevent_the_shutdown_tasks():
    scheduler, unblock_event, shutdown_task = Scheduler(), Event(), Mock()
    scheduler.add_task("hung", unblock_event.wait)
    scheduler.add_shutdown_task("release", shutdown_task)

    with scheduler.run_in_background():
        pass
    call_count = shutdown_task.call_count
    unblock_event.set()

    assert call_count == 1
