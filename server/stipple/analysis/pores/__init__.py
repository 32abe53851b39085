"""Measures the size, density and shape of the pores in a zone."""
