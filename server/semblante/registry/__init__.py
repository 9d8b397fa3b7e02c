"""The copy of ANVISA's product registry: its import and its search."""
