"""Array type aliases.

OpenCV's stubs do not track element types, so the names document them instead of checking them.
"""

from typing import Any, TypeAlias

from numpy.typing import NDArray

FloatArray: TypeAlias = NDArray[Any]
IntArray: TypeAlias = NDArray[Any]
ByteImage: TypeAlias = NDArray[Any]
Mask: TypeAlias = NDArray[Any]
