-- +goose Up
CREATE TABLE request_counts (
    utc_date      date    NOT NULL,
    counter_key   text    NOT NULL CHECK (counter_key ~ '^(global|sandbox|[0-9a-f]+)$'),
    request_count integer NOT NULL CHECK (request_count >= 0),
    PRIMARY KEY (utc_date, counter_key)
);

-- +goose Down
DROP TABLE request_counts;
