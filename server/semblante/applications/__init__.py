"""Applications: one product or procedure applied on one date."""
