-- Garbage collection deletes by age every hour.
CREATE INDEX sync_receipts_created_at_idx ON sync_receipts (created_at);
CREATE INDEX sync_epochs_created_at_idx ON sync_epochs (created_at);
