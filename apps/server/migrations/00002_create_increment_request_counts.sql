-- +goose Up
-- Increments every counter and returns NULL, or increments none and returns the key of the first
-- counter that is at its limit. Every request locks the global row; as one statement, this
-- function never holds that lock across a network round trip.
-- +goose StatementBegin
CREATE FUNCTION increment_request_counts(count_date date, counter_keys text[], limits integer[])
RETURNS text LANGUAGE plpgsql AS $$
BEGIN
    -- A synchronous commit would hold the lock during the WAL flush, admitting one request a flush.
    -- The cost is that a PostgreSQL crash can lose the increments of its last 600 ms.
    SET LOCAL synchronous_commit = off;

    FOR counter_index IN 1..cardinality(counter_keys) LOOP
        INSERT INTO request_counts (utc_date, counter_key, request_count)
        VALUES (count_date, counter_keys[counter_index], 1)
        ON CONFLICT (utc_date, counter_key) DO UPDATE
        SET request_count = request_counts.request_count + 1
        WHERE request_counts.request_count < limits[counter_index];

        IF NOT FOUND THEN
            UPDATE request_counts SET request_count = request_count - 1
            WHERE utc_date = count_date AND counter_key = ANY (counter_keys[1:counter_index - 1]);
            RETURN counter_keys[counter_index];
        END IF;
    END LOOP;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- +goose Down
DROP FUNCTION increment_request_counts;
