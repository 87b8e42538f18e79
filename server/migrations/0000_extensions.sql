-- Provides the operator class of the indexes for substring search.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
