"""Tiers, quotas and store receipts."""
