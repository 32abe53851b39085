"""Product stand-ins and seed data."""
