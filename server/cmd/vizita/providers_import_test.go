package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/fixture"
)

const importFile = `external_id,kind,name,specialties,city,address,lat,lng,phone,Notes
a1,professional,Dr. Besa Çela,Dentistry,Prishtina,Rr. UÇK 3,42.6633,21.1622,044123456,
`

func writeImportFile(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "listings.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func TestImportPublishesAndPrintsItsReport(t *testing.T) {
	store := fixture.NewStore(t)

	result := runConsole(t, store, "", "providers", "import", writeImportFile(t, importFile), "--publish")

	require.NoError(t, result.err)
	assert.Equal(t, "Ignored the unknown column \"Notes\".\nCreated 1, updated 0, unchanged 0, skipped 0.\n", result.stdout)
	assert.Equal(t, "published", fixture.QueryValue[string](store, `SELECT status FROM providers`))
}

func TestImportWithOneInvalidRowWritesNothing(t *testing.T) {
	store := fixture.NewStore(t)
	path := writeImportFile(t, importFile+"a2,clinic,Klinika,Dentistry,Tirana,Rr. UÇK 4,42.6633,21.1622,044123456,\n")

	result := runConsole(t, store, "", "providers", "import", path)

	assert.ErrorContains(t, result.err, `line 3, column city, value "Tirana"`)
	assert.Zero(t, fixture.QueryValue[int](store, `SELECT count(*) FROM providers`))
}
