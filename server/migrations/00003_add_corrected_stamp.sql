-- +goose Up

-- Lets the server recognize a repeated push from a device whose clock is ahead.
ALTER TABLE records ADD COLUMN corrected_stamp text NOT NULL DEFAULT '';

-- +goose Down
ALTER TABLE records DROP COLUMN corrected_stamp;
