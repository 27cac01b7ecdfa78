-- +goose Up

-- The final result of each mutation id. rejection is the JSON of the error, or NULL for an applied mutation.
-- The rename keeps a process of the previous release from taking a rejected mutation for an applied one.
ALTER TABLE applied_mutations RENAME TO mutation_results;
ALTER INDEX applied_mutations_pkey RENAME TO mutation_results_pkey;
ALTER TABLE mutation_results RENAME CONSTRAINT applied_mutations_setting_id_fkey TO mutation_results_setting_id_fkey;
ALTER TABLE mutation_results ADD COLUMN rejection text;

-- Finds a deleted record by its id alone. Every other index would read all the changes of the setting.
CREATE INDEX changes_deletion_index ON changes (setting_id, record_id) WHERE fields IS NULL;

-- +goose Down
DROP INDEX changes_deletion_index;
DELETE FROM mutation_results WHERE rejection IS NOT NULL;
ALTER TABLE mutation_results DROP COLUMN rejection;
ALTER TABLE mutation_results RENAME CONSTRAINT mutation_results_setting_id_fkey TO applied_mutations_setting_id_fkey;
ALTER INDEX mutation_results_pkey RENAME TO applied_mutations_pkey;
ALTER TABLE mutation_results RENAME TO applied_mutations;
