"""Language-model, search and page clients."""
