"""Measures pores and blackheads in the detail patches."""
