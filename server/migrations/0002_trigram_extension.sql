-- Provides the operator class of the index for guest name search.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
