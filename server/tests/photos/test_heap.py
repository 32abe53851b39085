import mmap
import resource

import pytest
from PIL import Image

from stipple.photos.heap import GLIBC, configure_heap, release_free_heap

pytestmark = pytest.mark.skipif(GLIBC is None, reason="needs glibc")

IMAGE_SIZE = (3000, 4000)
IMAGE_PAGE_COUNT = 4 * IMAGE_SIZE[0] * IMAGE_SIZE[1] // mmap.PAGESIZE


def count_page_faults_of_new_image():
    initial_count = resource.getrusage(resource.RUSAGE_THREAD).ru_minflt
    Image.new("RGB", IMAGE_SIZE, "white")
    return resource.getrusage(resource.RUSAGE_THREAD).ru_minflt - initial_count


def test_second_photo_reuses_the_pages_of_the_first():
    configure_heap()
    release_free_heap()
    count_page_faults_of_new_image()

    assert count_page_faults_of_new_image() < IMAGE_PAGE_COUNT / 10
