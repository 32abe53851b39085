"""Maps a physical measurement to a score from 0 to 100."""

from dataclasses import dataclass


@dataclass(frozen=True)
class ScoreScale:
    """A Hill curve: `100 * value^steepness / (value^steepness + midpoint^steepness)`.

    The curve is logistic in the logarithm of the value, so equal ratios give about equal steps
    in the middle of the scale, and extreme values stay ordered instead of clipping at 100.
    """

    midpoint: float
    """The value that scores 50, in the unit of the measurement."""
    steepness: float
    """Doubling the value from `midpoint` scores 67 at a steepness of 1, and 80 at 2."""

    def compute_score(self, value: float) -> int:
        """Return 0 for a `value` of zero or less."""
        odds: float = (max(value, 0.0) / self.midpoint) ** self.steepness
        return round(100 * odds / (1 + odds))
