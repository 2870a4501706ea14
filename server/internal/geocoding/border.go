// Package geocoding resolves addresses against a bundled gazetteer of Kosovo
// and decides whether a position lies in the country.
package geocoding

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"math"
	"sync"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/project"
)

// borderToleranceMeters admits a pin that GPS error or the generalised border
// puts just outside the polygon.
const borderToleranceMeters = 1000

var boundingBox = orb.Bound{
	Min: orb.Point{20.0120, 41.8555},
	Max: orb.Point{21.7895, 43.2675},
}

//go:embed data/border.json
var borderJSON []byte

// loadBorder returns the border in Web Mercator, which preserves angles, so
// that one scale factor converts a planar distance to meters.
var loadBorder = sync.OnceValue(func() orb.Polygon {
	var geometry struct{ Coordinates orb.Polygon }
	mustDecode(borderJSON, &geometry)
	return project.Polygon(geometry.Coordinates, project.WGS84.ToMercator)
})

// IsInKosovo reports whether a position lies in Kosovo's bounding box and
// inside, or within 1 km of, its border. The box alone contains Skopje.
func IsInKosovo(lat, lng float64) bool {
	position := orb.Point{lng, lat}
	if math.IsNaN(lat) || math.IsNaN(lng) || !boundingBox.Contains(position) {
		return false
	}
	border := loadBorder()
	point := project.WGS84.ToMercator(position)
	if planar.PolygonContains(border, point) {
		return true
	}
	distanceMeters := planar.DistanceFrom(border, point) / project.MercatorScaleFactor(position)
	return distanceMeters <= borderToleranceMeters
}

// mustDecode panics on an error, since embedded data is part of the build.
func mustDecode(data []byte, target any) {
	if err := json.Unmarshal(data, target); err != nil {
		panic(fmt.Errorf("decode embedded geocoding data into %T: %w", target, err))
	}
}
