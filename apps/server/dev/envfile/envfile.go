// Package envfile loads the repository's .env file for the dev server and the tests.
package envfile

import (
	"errors"
	"fmt"
	"io/fs"
	"path/filepath"

	"github.com/joho/godotenv"
)

// Load sets each variable of repositoryRoot/.env that is not already set. The file is optional.
func Load(repositoryRoot string) error {
	path := filepath.Join(repositoryRoot, ".env")
	if err := godotenv.Load(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("load %s: %w", path, err)
	}
	return nil
}
