// Package catalog holds the cities and specialties, which change only through migrations.
package catalog

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"vizita.app/server/internal/database"
)

// City is a municipality, positioned at its administrative centre.
type City struct {
	ID      uuid.UUID
	Name    string
	NameEn  string
	Aliases []string
	Lat     float64
	Lng     float64
}

// ListNames returns every known spelling of the city.
func (c City) ListNames() []string { return append([]string{c.Name, c.NameEn}, c.Aliases...) }

// Specialty is a medical specialty with the lay terms that people search for.
type Specialty struct {
	ID          uuid.UUID
	Slug        string
	NameSq      string
	NameEn      string
	SearchTerms []string
}

// Catalog lists cities and specialties in Albanian name order. It is immutable.
type Catalog struct {
	Cities      []City
	Specialties []Specialty
}

// Load reads the catalog from db.
func Load(ctx context.Context, db database.Querier) (*Catalog, error) {
	cities, err := database.QueryAll[City](ctx, db, `
		SELECT id, name, name_en, aliases, lat, lng
		FROM cities
		ORDER BY name COLLATE "sq-x-icu"`)
	if err != nil {
		return nil, fmt.Errorf("load cities (has `vizita migrate` run?): %w", err)
	}
	specialties, err := database.QueryAll[Specialty](ctx, db, `
		SELECT id, slug, name_sq, name_en, search_terms
		FROM specialties
		ORDER BY name_sq COLLATE "sq-x-icu"`)
	if err != nil {
		return nil, fmt.Errorf("load specialties: %w", err)
	}
	return &Catalog{Cities: cities, Specialties: specialties}, nil
}

// FindCity returns the city with id.
func (c *Catalog) FindCity(id uuid.UUID) (City, bool) {
	index := slices.IndexFunc(c.Cities, func(city City) bool { return city.ID == id })
	if index < 0 {
		return City{}, false
	}
	return c.Cities[index], true
}

// FindSpecialty returns the specialty with id.
func (c *Catalog) FindSpecialty(id uuid.UUID) (Specialty, bool) {
	index := slices.IndexFunc(c.Specialties, func(specialty Specialty) bool { return specialty.ID == id })
	if index < 0 {
		return Specialty{}, false
	}
	return c.Specialties[index], true
}
