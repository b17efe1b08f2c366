-- An earlier version of a starter rulebook answers nothing, but the sources that cite it still open.
ALTER TABLE rulebooks
    ADD COLUMN is_superseded boolean NOT NULL DEFAULT false,
    DROP CONSTRAINT rulebooks_seed_key_key;
