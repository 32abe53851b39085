"""Rule-based, brand-neutral care for a zone. Imports no web or database code."""
