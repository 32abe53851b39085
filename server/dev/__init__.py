"""Dev entry point, stand-ins and seed data. The production server imports none of it."""
