package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/database/databasetest"
)

func TestMigrationsLoadEveryMunicipalityAndSpecialty(t *testing.T) {
	loaded, err := catalog.Load(t.Context(), databasetest.NewPool(t))

	require.NoError(t, err)
	assert.Len(t, loaded.Cities, 38)
	assert.Len(t, loaded.Specialties, 44)
}
