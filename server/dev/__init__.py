"""Development entry, stand-ins and demo data. None of it is in the built package."""
